import {
  codeRedemptionSchema,
  grantRequestSchema,
  inviteCodeRequestSchema,
  inviteMailSchema,
  providerInviteSchema,
  providerSearchSchema,
  settingChangeSchema,
  sharedDataRequestSchema,
  type ClientSharingCallables,
} from '@midpath/core';
import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import type { Schema } from 'yup';
import { parseRequest, requireActiveUser, type CallableFunctions } from '../shared/callables';
import { changeShareSetting } from './changeShareSetting';
import { createClientInvite, mailClientInvite, renewClientInvite } from './clientInvites';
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
  function defineCallable<Request, Response>(
    schema: Schema<Request>,
    handler: (server: SharingContext, uid: string, request: Request) => Promise<Response>,
    options: CallableOptions = {},
  ): CallableFunction<unknown, Promise<Response>> {
    return onCall(options, async (request) => {
      const uid = await requireActiveUser(server.database, request);
      return handler(server, uid, parseRequest(schema, request.data));
    });
  }

  return {
    lookUpProviderCode: defineCallable(inviteCodeRequestSchema, lookUpProviderCode),
    redeemProviderCode: defineCallable(codeRedemptionSchema, redeemProviderCode),
    searchProviders: defineCallable(providerSearchSchema, searchProviders),
    createClientInvite: defineCallable(providerInviteSchema, createClientInvite),
    renewClientInvite: defineCallable(grantRequestSchema, renewClientInvite),
    mailClientInvite: defineCallable(inviteMailSchema, mailClientInvite, {
      secrets: server.mailer.secrets,
    }),
    changeShareSetting: defineCallable(settingChangeSchema, changeShareSetting),
    revokeGrant: defineCallable(grantRequestSchema, revokeGrant),
    sendCopies: defineCallable(grantRequestSchema, sendCopies),
    previewSharedData: defineCallable(sharedDataRequestSchema, previewSharedData),
  };
}
