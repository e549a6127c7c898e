export * from './entitlement';
export * from './callables';
export * from './features';
