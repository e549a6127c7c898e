export * from './accountExport';
export * from './pdfRange';
