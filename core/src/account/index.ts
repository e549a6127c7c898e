export * from './callables';
export * from './schemas';
export * from './signIn';
