export { addBlankSeries, type ActiveItems } from './addBlankSeries';
export {
  buildCardTable,
  createBlankValues,
  getActivityKey,
  getSkillKey,
  getTargetKey,
  type ActivitySeries,
  type CardTable,
  type DailyValues,
  type RecordedActivity,
  type RecordedSkill,
  type RecordedTarget,
  type SkillSeries,
  type TargetSeries,
} from './cardTable';
export { sortCardTable, type CardConfiguration } from './sortCardTable';
export { computeActedTotal, listUrgeSeries } from './targetSeries';
export {
  getPreviousWeekRange,
  getRangeOfDates,
  getWeekRange,
  splitIntoWeeks,
  WEEK_DAY_COUNT,
} from './weeks';
