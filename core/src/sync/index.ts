export * from './merge';
export * from './operation';
export * from './refusals';
export * from './schemas';
export { isTextField } from './textFields';
