export * from './colors';
export * from './metrics';
export * from './ratingShades';
export * from './targetTones';
export * from './Theme';
export * from './typography';
