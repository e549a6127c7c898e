export type * from './callables';
export { findWritingDraftKind, WRITING_DRAFT_SCOPES, type WritingDraftKind } from './draftScopes';
export {
  buildNewUserFields,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_STARTER_ITEM_COUNT,
  userSchema,
  type User,
} from './schemas';
export {
  emailField,
  extractSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_RESEND_INTERVAL_MS,
  signInCodeRequestSchema,
  signInCodeVerificationSchema,
} from './signIn';
