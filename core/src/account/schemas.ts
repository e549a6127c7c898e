import { array, boolean, object, type InferType } from 'yup';
import { defineInteger, defineRequiredText, defineText, idField } from '../rows/fields';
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
  starterTargetIds: starterIdsField,
  starterActivityIds: starterIdsField,
});

/** The server generates each Firebase uid as a UUID, so `id`, `userId` and `authId` are equal. */
export type User = RowOf<typeof userSchema>;

/** The phone replaces `timezone` as soon as it opens the account. */
export function buildNewUserFields(uid: string): InferType<typeof userSchema> {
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
