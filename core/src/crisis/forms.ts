import { boolean, string, type InferType } from 'yup';
import { defineText } from '../rows/fields';
import { parsePhoneNumber } from './phoneNumbers';
import {
  crisisItemSchema,
  MAX_COACHING_HOURS_LENGTH,
  MAX_CONTACT_LENGTH,
  safetyPlanItemSchema,
} from './schemas';

/** A phone number as typed, or an empty string for none. */
const typedContactField = string()
  .trim()
  .max(MAX_CONTACT_LENGTH)
  .defined()
  .test(
    'phoneNumber',
    '${path} must be a phone number',
    (contact) => contact === '' || parsePhoneNumber(contact) !== null,
  );

export const crisisItemFormSchema = crisisItemSchema
  .pick(['title', 'steps'])
  .shape({ contact: typedContactField });

export const safetyPlanItemFormSchema = safetyPlanItemSchema.pick(['text']).shape({
  contact: typedContactField,
  isTherapist: boolean().required(),
  coachingHours: defineText(MAX_COACHING_HOURS_LENGTH).trim(),
});

export type CrisisItemFormValues = InferType<typeof crisisItemFormSchema>;
export type SafetyPlanItemFormValues = InferType<typeof safetyPlanItemFormSchema>;
