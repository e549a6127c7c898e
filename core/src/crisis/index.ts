export * from './breathing';
export * from './catalog';
export * from './forms';
export * from './phoneNumbers';
export * from './safetyPlan';
export * from './schemas';
export * from './steps';
