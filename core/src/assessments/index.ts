export * from './catalog';
export * from './drafts';
export * from './responses';
export * from './schemas';
export * from './scoring';
