export * from './collections';
export * from './defaults';
export * from './edits';
export * from './fields';
export * from './row';
export * from './support';
