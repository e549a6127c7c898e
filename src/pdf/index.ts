export { buildJournalBlocks } from './buildJournalBlocks';
export type { PdfBlock } from './paginateBlocks';
export { CONTENT_WIDTH } from './paper';
export type { PdfContent } from './renderPdfHtml';
export { buildTextBlocks } from './textBlocks';
export { useSharePdf } from './useSharePdf';
export { wrapText } from './wrapText';
