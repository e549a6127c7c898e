import { isDuplicateLabel, labelField } from '@midpath/core';
import type { StringSchema } from 'yup';

/** A label that differs from `otherLabels` by more than case, accents or spacing. The test is named `duplicate`. */
export function defineUniqueLabel(otherLabels: readonly string[]): StringSchema<string> {
  return labelField.test('duplicate', (label) => !isDuplicateLabel(label, otherLabels));
}
