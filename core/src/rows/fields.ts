import { array, number, string, type NumberSchema, type StringSchema } from 'yup';
import { isLocalDate } from '../dates';
import { hasVisibleCharacter } from '../text';

export const MAX_LABEL_LENGTH = 60;

export function defineInteger(minimum: number, maximum: number): NumberSchema<number> {
  return number().integer().min(minimum).max(maximum).defined();
}

/** Trimmed text of 1 to `maxLength` characters, of which at least one is visible. */
export function defineRequiredText(maxLength: number): StringSchema<string> {
  return string().trim().required().max(maxLength).test({
    name: 'required',
    message: '${path} must have a visible character',
    skipAbsent: true,
    test: hasVisibleCharacter,
  });
}

/** Text of 0 to `maxLength` characters, stored as typed. */
export function defineText(maxLength: number): StringSchema<string> {
  return string().max(maxLength).defined();
}

export function defineEnum<Value extends string>(values: readonly Value[]): StringSchema<Value> {
  return string<Value>().oneOf(values).required() as StringSchema<Value>;
}

/** Firestore reserves the ids that start and end with two underscores. */
export const idField = string()
  .defined()
  .matches(/^(?!__.*__$)[\w-]{1,128}$/);

export const labelField = defineRequiredText(MAX_LABEL_LENGTH);

/** An answer copies its item's stored label, which the rules allow to have no visible character. */
export const copiedLabelField = string().trim().required().max(MAX_LABEL_LENGTH);

export const orderField = defineInteger(0, 1_000_000);

/** Milliseconds since the Unix epoch. */
export const instantField = defineInteger(0, Number.MAX_SAFE_INTEGER);

export const localDateField = string().required().test({
  name: 'localDate',
  message: '${path} must be a YYYY-MM-DD date',
  skipAbsent: true,
  test: isLocalDate,
});

/** `HH:mm` on a 24-hour clock. */
export const timeOfDayField = string()
  .required()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Weekdays from 0 (Sunday) to 6. */
export const weekdaysField = array(defineInteger(0, 6)).max(7).required();
