import { formatCount } from '@/i18n';

/** Returns the values of a plural string whose `{{total}}` can run to thousands. */
export function getCountValues(count: number): { count: number; total: string } {
  return { count, total: formatCount(count) };
}
