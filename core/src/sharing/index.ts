export {
  assignmentRequestSchema,
  clientRequestSchema,
  codeRedemptionSchema,
  grantDetailsSchema,
  grantRequestSchema,
  inviteCodeRequestSchema,
  inviteMailSchema,
  providerInviteSchema,
  SEND_TIMEOUT_SECONDS,
  settingChangeSchema,
  sharedDataRequestSchema,
  type ClientSharingCallables,
  type GrantDetails,
  type PortalCallables,
  type SharingCallables,
} from './callables';
export {
  MAX_SEARCH_TERM_LENGTH,
  PROVIDER_SEARCH_KINDS,
  providerSearchSchema,
  type DirectoryProvider,
  type ProviderSearch,
  type ProviderSearchKind,
  type ProviderSearchResult,
} from './directory';
export { ENTRY_ACCESS_LEVELS, getEntryAccess, type EntryAccess } from './entryAccess';
export {
  applyShareSetting,
  canHoldCopies,
  DEFAULT_SHARE_SETTINGS,
  getGrantState,
  getLastSentAt,
  isCoveredByGrant,
  listEnabledScopes,
  MAX_GRANT_COUNT,
  SHARE_SETTING_NAMES,
  type GrantState,
  type ShareSettingName,
} from './grants';
export {
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAY_COUNT,
  inviteCodeField,
} from './inviteCodes';
export { isValidNpi, npiField } from './npi';
export {
  SHARE_SCOPES,
  type ClientInvite,
  type GrantEndReason,
  type Provider,
  type ProviderProfile,
  type ShareGrant,
  type ShareScope,
  type ShareSettings,
} from './schemas';
export {
  ENTRY_COLLECTIONS,
  MIN_SHARED_PERIOD_CARD_COUNT,
  SHARED_ANALYTICS_DAY_COUNTS,
  type AnalyticsPeriod,
  type EntryCollection,
  type SharedDataPage,
  type SharedItem,
  type SharedItemCursor,
} from './sharedData';
