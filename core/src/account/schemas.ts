import { array, boolean, object } from 'yup';
import type { RowFields } from '../rows/collections';
import {
  defineInteger,
  defineRequiredText,
  defineText,
  idField,
  localDateField,
  timeOfDayField,
} from '../rows/fields';
import type { RowOf } from '../rows/row';

/** How many targets, and how many activities, an account can create without a subscription. */
export const MAX_STARTER_ITEM_COUNT = 5;
export const MAX_DISPLAY_NAME_LENGTH = 60;

const starterIdsField = array(idField).max(MAX_STARTER_ITEM_COUNT).required();

export const userSchema = object({
  authId: idField,
  displayName: defineText(MAX_DISPLAY_NAME_LENGTH).nullable(),
  timezone: defineRequiredText(64),
  onboardingDone: boolean().required(),
  /** The weekday, 0 (Sunday) to 6, on which the week grid ends. */
  therapyDay: defineInteger(0, 6).nullable(),
  /** The weekday of the skills group, by which homework is due. */
  groupDay: defineInteger(0, 6).nullable(),
  /** The start of "Since I started". Null means the first card made in Midpath. */
  treatmentStartDate: localDateField.nullable(),
  /** The time of the reminder on the evening before homework is due. Null means off. */
  homeworkReminderTime: timeOfDayField.nullable(),
  /** The time of the reminder on the evening before `therapyDay`. Null means off. */
  agendaReminderTime: timeOfDayField.nullable(),
  starterTargetIds: starterIdsField,
  starterActivityIds: starterIdsField,
});

/** The server generates each Firebase uid as a UUID, so `id`, `userId` and `authId` are equal. */
export type User = RowOf<typeof userSchema>;

/** The phone replaces `timezone` as soon as it opens the account. */
export function buildNewUserFields(uid: string): RowFields<'users'> {
  return {
    authId: uid,
    displayName: null,
    timezone: 'UTC',
    onboardingDone: false,
    therapyDay: null,
    starterTargetIds: [],
    starterActivityIds: [],
  };
}
