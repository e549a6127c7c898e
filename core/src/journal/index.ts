export * from './html';
export * from './schemas';
