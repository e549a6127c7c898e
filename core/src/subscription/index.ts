export * from './callables';
export * from './entitlement';
export * from './features';
export * from './plans';
