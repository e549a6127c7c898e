export * from './computeAnalytics';
export * from './moodCorrelation';
export { computePearsonCorrelation, type RatingStatistics } from './statistics';
