export * from './merge';
export * from './operation';
export * from './schemas';
export { isTextField } from './textFields';
