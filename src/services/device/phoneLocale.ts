import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from './DeviceServices';

/** iOS sets the region apart from the language, and formats follow the region. */
function getLanguageTag(): string {
  const { languageCode, regionCode } = getLocales()[0];
  const language = languageCode || 'en';
  // `Intl` throws on a malformed tag, and some Android builds report a region of their own.
  return /^([A-Z]{2}|\d{3})$/.test(regionCode ?? '') ? `${language}-${regionCode}` : language;
}

export const phoneLocale: Locale = {
  getLanguageTag,
  getRegionCode: () => getLocales()[0].regionCode,
  // expo-localization numbers weekdays from 1 (Sunday) to 7.
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
  getDecimalSeparator: () => getLocales()[0].decimalSeparator ?? '.',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};
