export {
  countWindowMinutes,
  listAffirmationDeliveries,
  MIN_AFFIRMATION_WINDOW_MINUTES,
  type AffirmationDelivery,
} from './deliveryTimes';
export {
  AFFIRMATION_THEMES,
  affirmationScheduleSchema,
  MAX_AFFIRMATIONS_PER_DAY,
  type Affirmation,
  type AffirmationSchedule,
  type AffirmationScheduleFields,
  type AffirmationTheme,
} from './schemas';
export { selectAffirmation } from './selectAffirmation';
