export {
  describeDay,
  formatCount,
  formatDate,
  formatDateRange,
  formatDateWithContext,
  formatNumber,
  formatTime,
  formatWeekday,
  getFirstWeekday,
  getMoodLabel,
  getRequestErrorMessage,
  getSkillRatingLabel,
  listWeekdays,
  WEEKDAYS,
} from './format';
export { formatActedAnswer, formatActivityValue } from './formatAnswers';
export { formatUrgeLabel } from './formatUrgeLabel';
export { getCachedText } from './getCachedText';
export { i18n } from './i18n';
export { applyLocale, getRegionalFormat } from './regionalFormat';
