import {
  codeRedemptionSchema,
  grantRequestSchema,
  inviteCodeRequestSchema,
  inviteMailSchema,
  providerInviteSchema,
  providerSearchSchema,
  SEND_TIMEOUT_SECONDS,
  settingChangeSchema,
  sharedDataRequestSchema,
  type ClientSharingCallables,
} from '@midpath/core';
import { requireActiveUser, type CallableFunctions } from '../shared/callables';
import { defineCallable } from '../shared/defineCallable';
import { changeShareSetting } from './changeShareSetting';
import { createClientInvite, mailClientInvite, renewClientInvite } from './clientInvites';
import { listUnsentScopes } from './listUnsentScopes';
import { previewSharedData } from './previewSharedData';
import { lookUpProviderCode, redeemProviderCode } from './providerCodes';
import { revokeGrant } from './revokeGrant';
import { searchProviders } from './searchProviders';
import { sendCopies } from './sendCopies';
import type { SharingContext } from './SharingContext';

/** The callables of the app. Each acts on the caller's own account. */
export function createClientCallables(
  server: SharingContext,
): CallableFunctions<keyof ClientSharingCallables> {
  return {
    lookUpProviderCode: defineCallable(server, {
      authorize: requireActiveUser,
      schema: inviteCodeRequestSchema,
      handleRequest: lookUpProviderCode,
    }),
    redeemProviderCode: defineCallable(server, {
      authorize: requireActiveUser,
      schema: codeRedemptionSchema,
      handleRequest: redeemProviderCode,
    }),
    searchProviders: defineCallable(server, {
      authorize: requireActiveUser,
      schema: providerSearchSchema,
      handleRequest: searchProviders,
    }),
    createClientInvite: defineCallable(server, {
      authorize: requireActiveUser,
      schema: providerInviteSchema,
      handleRequest: createClientInvite,
    }),
    renewClientInvite: defineCallable(server, {
      authorize: requireActiveUser,
      schema: grantRequestSchema,
      handleRequest: renewClientInvite,
    }),
    mailClientInvite: defineCallable(server, {
      secrets: server.mailer.secrets,
      authorize: requireActiveUser,
      schema: inviteMailSchema,
      handleRequest: mailClientInvite,
    }),
    changeShareSetting: defineCallable(server, {
      authorize: requireActiveUser,
      schema: settingChangeSchema,
      handleRequest: changeShareSetting,
    }),
    revokeGrant: defineCallable(server, {
      authorize: requireActiveUser,
      schema: grantRequestSchema,
      handleRequest: revokeGrant,
    }),
    sendCopies: defineCallable(server, {
      timeoutSeconds: SEND_TIMEOUT_SECONDS,
      authorize: requireActiveUser,
      schema: grantRequestSchema,
      handleRequest: sendCopies,
    }),
    listUnsentScopes: defineCallable(server, {
      authorize: requireActiveUser,
      schema: grantRequestSchema,
      handleRequest: listUnsentScopes,
    }),
    previewSharedData: defineCallable(server, {
      authorize: requireActiveUser,
      schema: sharedDataRequestSchema,
      handleRequest: previewSharedData,
    }),
  };
}
