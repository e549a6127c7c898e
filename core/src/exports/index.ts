export { buildAccountExport, type AccountExport, type AccountRows } from './accountExport';
export { findPdfRangeError, MAX_PDF_DAY_COUNT, type PdfRangeError } from './pdfRange';
