export * from './catalog';
export * from './responses';
export * from './schemas';
export * from './scoring';
