export * from './edits';
export * from './practiceIdeas';
export * from './record';
export * from './schemas';
export * from './search';
