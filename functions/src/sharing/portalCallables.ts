import {
  assignmentRequestSchema,
  clientRequestSchema,
  inviteCodeRequestSchema,
  type PortalCallables,
} from '@midpath/core';
import type { CallableFunctions } from '../shared/callables';
import { defineCallable, emptyRequestSchema } from '../shared/defineCallable';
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
  return {
    createProviderCode: defineCallable(server, {
      authorize: requireProvider,
      schema: emptyRequestSchema,
      handleRequest: createProviderCode,
    }),
    acceptClientInvite: defineCallable(server, {
      authorize: requireProvider,
      schema: inviteCodeRequestSchema,
      handleRequest: acceptClientInvite,
    }),
    assignAssessment: defineCallable(server, {
      authorize: requireProvider,
      schema: assignmentRequestSchema,
      handleRequest: assignAssessment,
    }),
    getClientAnalytics: defineCallable(server, {
      authorize: requireProvider,
      schema: clientRequestSchema,
      handleRequest: getClientAnalytics,
    }),
  };
}
