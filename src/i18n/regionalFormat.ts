import type { Locale } from '@/services/device/DeviceServices';

export interface RegionalFormat {
  isDayFirst: boolean;
  /** 0 (Sunday) to 6. */
  firstWeekday: number;
  decimalMark: '.' | ',';
}

let regionalFormat: RegionalFormat = { isDayFirst: false, firstWeekday: 0, decimalMark: '.' };

/** Compares two outputs of one locale, so the result does not depend on its calendar or digits. */
function isDayBeforeMonth(languageTag: string): boolean {
  const sampleDate = new Date(2000, 10, 28);
  const day = sampleDate.toLocaleDateString(languageTag, { day: 'numeric' });
  const dayAndMonth = sampleDate.toLocaleDateString(languageTag, { day: 'numeric', month: 'long' });
  return dayAndMonth.charAt(0) === day.charAt(0);
}

/** Makes every formatter follow `locale`. Words stay English, digits Latin and the calendar Gregorian. */
export function applyLocale(locale: Locale): void {
  regionalFormat = {
    isDayFirst: isDayBeforeMonth(locale.getLanguageTag()),
    firstWeekday: locale.getFirstWeekday(),
    decimalMark: locale.getDecimalSeparator() === ',' ? ',' : '.',
  };
}

export function getRegionalFormat(): RegionalFormat {
  return regionalFormat;
}
