export * from './attempts';
export * from './schemas';
