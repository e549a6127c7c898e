export const ANALYTICS_RANGES = ['week', 'month', 'quarter', 'year', 'treatment'] as const;

export type AnalyticsRange = (typeof ANALYTICS_RANGES)[number];

/** Each range ends today. */
export const RANGE_DAY_COUNTS = { week: 7, month: 30, quarter: 90, year: 365 };
