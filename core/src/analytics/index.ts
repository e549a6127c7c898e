export {
  compareActivities,
  MIN_COMPARED_DAY_COUNT,
  type ActivityComparison,
  type DayGroup,
} from './activityComparisons';
export { listAssessmentChanges } from './assessmentChanges';
export {
  computeAnalytics,
  MIN_TREND_CARD_COUNT,
  summarizeActivities,
  summarizeModules,
  summarizeSkills,
  summarizeTarget,
  type ActivityAnalytics,
  type Analytics,
  type ModuleAnalytics,
  type SkillAnalytics,
  type TargetAnalytics,
} from './computeAnalytics';
export {
  computeMoodCorrelation,
  MIN_LINKED_COEFFICIENT,
  MIN_LINKED_SKILL_USE_COUNT,
  MIN_PAIRED_DAY_COUNT,
  type MoodCorrelation,
} from './moodCorrelation';
export { listMoodLinks, type MoodLink } from './moodLinks';
export {
  compareMoodAverages,
  comparePeriods,
  MIN_PERIOD_ANSWER_COUNT,
  type DayFrequency,
  type FrequencyChange,
  type PeriodComparison,
  type PeriodMeasure,
  type PeriodPair,
} from './periodComparison';
export {
  computeMean,
  computePearsonCorrelation,
  computeRatingStatistics,
  type RatingStatistics,
} from './statistics';
export { summarizeStrongUrgeDays, type StrongUrgeDays } from './strongUrgeDays';
