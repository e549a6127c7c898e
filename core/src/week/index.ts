export * from './cardTable';
export * from './sortCardTable';
export * from './weeks';
