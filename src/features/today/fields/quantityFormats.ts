import {
  MAX_ACTED_COUNT,
  MAX_ACTIVITY_MINUTES,
  parseCount,
  parseHoursAsMinutes,
  parseMinutes,
} from '@midpath/core';
import type { KeyboardTypeOptions } from 'react-native';
import { formatActivityValue } from '@/i18n';

export type Quantity = 'minutes' | 'hours' | 'count';

interface QuantityFormat {
  minimum: number;
  maximum: number;
  step: number;
  keyboardType: KeyboardTypeOptions;
  parseText: (text: string) => number | null;
  formatValue: (value: number) => string;
}

/** The values of `hours` are in minutes. */
export const QUANTITY_FORMATS: Record<Quantity, QuantityFormat> = {
  minutes: {
    minimum: 0,
    maximum: MAX_ACTIVITY_MINUTES,
    step: 5,
    keyboardType: 'number-pad',
    parseText: parseMinutes,
    formatValue: (value) => formatActivityValue({ unit: 'minutes', displayUnit: null, value }),
  },
  hours: {
    minimum: 0,
    maximum: MAX_ACTIVITY_MINUTES,
    step: 30,
    // The decimal pad has no colon.
    keyboardType: 'numbers-and-punctuation',
    parseText: parseHoursAsMinutes,
    formatValue: (value) => formatActivityValue({ unit: 'minutes', displayUnit: 'hours', value }),
  },
  count: {
    minimum: 1,
    maximum: MAX_ACTED_COUNT,
    step: 1,
    keyboardType: 'number-pad',
    parseText: parseCount,
    formatValue: String,
  },
};
