export * from './edits';
export * from './exercises';
export * from './pictures';
export * from './practiceIdeas';
export * from './record';
export * from './schemas';
export * from './search';
