export * from './callables';
export * from './directory';
export * from './entryAccess';
export * from './grants';
export * from './inviteCodes';
export * from './npi';
export * from './schemas';
export * from './sharedData';
