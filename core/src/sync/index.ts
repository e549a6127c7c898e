export * from './merge';
export * from './operation';
