export * from './colors';
export * from './metrics';
export * from './Theme';
export * from './typography';
