import { object, string } from 'yup';
import { MINUTE_MS } from '../dates';
import { idField } from '../rows/fields';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_RESEND_INTERVAL_MS = MINUTE_MS;

/** One address, trimmed and lower-cased. yup's pattern refuses line breaks, lists and display names. */
export const emailField = string()
  .trim()
  .lowercase()
  .required()
  .max(254)
  .email()
  .matches(/\.[^.@]+$/, { name: 'email', excludeEmptyString: true });

/** Returns the code in typed or pasted text, such as "1234 5678" or "Your code is 12345678". */
export function extractSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export const signInCodeRequestSchema = object({ email: emailField });

export const signInCodeVerificationSchema = object({
  email: emailField,
  code: string().required().length(SIGN_IN_CODE_LENGTH).matches(/^\d+$/),
  challengeId: idField.nullable().default(null),
});
