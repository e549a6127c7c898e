export { buildJournalBlocks } from './buildJournalBlocks';
export type { PdfBlock, PdfLine } from './paginateBlocks';
export { CONTENT_WIDTH, getPageLayout } from './paper';
export { renderPdfHtml, type PdfContent, type PdfSection } from './renderPdfHtml';
export { buildTextBlocks, keepWithNext } from './textBlocks';
export { useSharePdf } from './useSharePdf';
export { wrapText } from './wrapText';
