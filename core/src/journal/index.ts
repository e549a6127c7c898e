export * from './chainAnalysis';
export * from './entries';
export * from './html';
export * from './schemas';
export * from './search';
export * from './searchDocuments';
