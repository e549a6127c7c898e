export * from './entitlement';
export * from './callables';
