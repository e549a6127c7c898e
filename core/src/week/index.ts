export * from './cardTable';
