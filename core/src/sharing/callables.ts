import { boolean, object, type InferType, type Schema } from 'yup';
import { MAX_DISPLAY_NAME_LENGTH } from '../account/schemas';
import { emailField } from '../account/signIn';
import { ASSESSMENT_IDS } from '../assessments/schemas';
import { defineEnum, defineRequiredText, idField, localDateField } from '../rows/fields';
import type { providerSearchSchema, ProviderSearchResult } from './directory';
import { SHARE_SETTING_NAMES } from './grants';
import { inviteCodeField } from './inviteCodes';
import { npiField } from './npi';
import { SHARE_SCOPES, type ProviderProfile, type ShareScope } from './schemas';
import type { AnalyticsPeriod, SharedDataPage } from './sharedData';

/** A first "Send now" can copy years of entries. */
export const SEND_TIMEOUT_SECONDS = 300;

const switchField = boolean().strict().required();

/** What a client confirms before a grant is made. */
export const grantDetailsSchema = object({
  clientName: defineRequiredText(MAX_DISPLAY_NAME_LENGTH),
  settings: object({
    scopes: object({
      card: switchField,
      journal: switchField,
      assessments: switchField,
      analytics: switchField,
    }),
    live: switchField,
  }),
});

export type GrantDetails = InferType<typeof grantDetailsSchema>;

export const inviteCodeRequestSchema = object({ code: inviteCodeField });
export const codeRedemptionSchema = grantDetailsSchema.shape({ code: inviteCodeField });
export const providerInviteSchema = grantDetailsSchema.shape({ npi: npiField });

export const grantRequestSchema = object({ providerId: idField });
export const inviteMailSchema = grantRequestSchema.shape({ email: emailField });
export const settingChangeSchema = grantRequestSchema.shape({
  name: defineEnum(SHARE_SETTING_NAMES),
  isOn: switchField,
});
export const sharedDataRequestSchema = grantRequestSchema.shape({
  scope: defineEnum(SHARE_SCOPES),
  cursor: object({ date: localDateField, id: idField }).nullable().default(null),
});

export const clientRequestSchema = object({ clientId: idField });
export const assignmentRequestSchema = clientRequestSchema.shape({
  assessmentId: defineEnum(ASSESSMENT_IDS),
});

interface Callable<RequestSchema extends Schema, Response = null> {
  request: InferType<RequestSchema>;
  response: Response;
}

export interface ClientSharingCallables {
  lookUpProviderCode: Callable<typeof inviteCodeRequestSchema, ProviderProfile>;
  redeemProviderCode: Callable<typeof codeRedemptionSchema>;
  searchProviders: Callable<typeof providerSearchSchema, ProviderSearchResult>;
  createClientInvite: Callable<typeof providerInviteSchema>;
  renewClientInvite: Callable<typeof grantRequestSchema>;
  mailClientInvite: Callable<typeof inviteMailSchema>;
  changeShareSetting: Callable<typeof settingChangeSchema>;
  revokeGrant: Callable<typeof grantRequestSchema>;
  sendCopies: Callable<typeof grantRequestSchema>;
  listUnsentScopes: Callable<typeof grantRequestSchema, ShareScope[]>;
  previewSharedData: Callable<typeof sharedDataRequestSchema, SharedDataPage>;
}

/** `docs/portal-api.md` describes these. */
export interface PortalCallables {
  createProviderCode: { request: null; response: { code: string; expiresAt: number } };
  acceptClientInvite: Callable<typeof inviteCodeRequestSchema, { clientId: string }>;
  assignAssessment: Callable<typeof assignmentRequestSchema>;
  getClientAnalytics: Callable<typeof clientRequestSchema, { periods: AnalyticsPeriod[] }>;
}

export type SharingCallables = ClientSharingCallables & PortalCallables;
