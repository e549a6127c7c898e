function createLocale(languageTag, { firstWeekday, decimalSeparator, uses24HourClock }) {
  return {
    getLanguageTag: () => languageTag,
    getRegionCode: () => languageTag.split('-')[1],
    getFirstWeekday: () => firstWeekday,
    getDecimalSeparator: () => decimalSeparator,
    uses24HourClock: () => uses24HourClock,
  };
}

const SETTINGS_BY_LANGUAGE_TAG = {
  'en-US': { firstWeekday: 0, decimalSeparator: '.', uses24HourClock: false },
  'en-GB': { firstWeekday: 1, decimalSeparator: '.', uses24HourClock: true },
  'de-DE': { firstWeekday: 1, decimalSeparator: ',', uses24HourClock: true },
  'ja-JP': { firstWeekday: 0, decimalSeparator: '.', uses24HourClock: true },
  'th-TH': { firstWeekday: 0, decimalSeparator: '.', uses24HourClock: true },
  'fa-IR': { firstWeekday: 6, decimalSeparator: '٫', uses24HourClock: true },
  'ar-EG': { firstWeekday: 6, decimalSeparator: '٫', uses24HourClock: false },
};

/** The `Locale` of a phone with its region's default settings. */
export function createFakeLocale(languageTag = 'en-US') {
  return createLocale(languageTag, SETTINGS_BY_LANGUAGE_TAG[languageTag]);
}
