export * from './activityComparisons';
export * from './assessmentChanges';
export * from './computeAnalytics';
export * from './moodCorrelation';
export * from './moodLinks';
export * from './periodComparison';
export {
  computePearsonCorrelation,
  computeRatingStatistics,
  type RatingStatistics,
} from './statistics';
export * from './strongUrgeDays';
