import {
  assignmentRequestSchema,
  clientRequestSchema,
  inviteCodeRequestSchema,
  type PortalCallables,
  type Provider,
} from '@midpath/core';
import { onCall, type CallableFunction } from 'firebase-functions/https';
import type { Schema } from 'yup';
import { parseRequest, type CallableFunctions } from '../shared/callables';
import type { ServerContext } from '../shared/ServerContext';
import { getClientAnalytics } from './analytics';
import { assignAssessment } from './assignments';
import { acceptClientInvite } from './clientInvites';
import { createProviderCode } from './providerCodes';
import { requireProvider } from './providers';

/** The callables of the portal. Each needs the provider role. */
export function createPortalCallables(
  server: ServerContext,
): CallableFunctions<keyof PortalCallables> {
  function defineCallable<Request, Response>(
    schema: Schema<Request>,
    handler: (server: ServerContext, provider: Provider, request: Request) => Promise<Response>,
  ): CallableFunction<unknown, Promise<Response>> {
    return onCall(async (request) => {
      const provider = await requireProvider(server.database, request);
      return handler(server, provider, parseRequest(schema, request.data));
    });
  }

  return {
    createProviderCode: onCall(async (request) =>
      createProviderCode(server, await requireProvider(server.database, request)),
    ),
    acceptClientInvite: defineCallable(inviteCodeRequestSchema, acceptClientInvite),
    assignAssessment: defineCallable(assignmentRequestSchema, assignAssessment),
    getClientAnalytics: defineCallable(clientRequestSchema, getClientAnalytics),
  };
}
