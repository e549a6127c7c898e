export * from './accountExport';
export * from './pdfRange';
export { escapeHtml } from 'xss';
