export * from './collections';
export * from './edits';
export * from './fields';
export * from './row';
