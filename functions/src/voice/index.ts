import { definePage } from '../pages/definePage';
import { requireActiveUser, type CallableFunctions } from '../shared/callables';
import { defineCallable, emptyRequestSchema } from '../shared/defineCallable';
import { defineEndpoint } from '../shared/defineEndpoint';
import type { ServerContext } from '../shared/ServerContext';
import { handleAccountLinking } from './alexa/handleAccountLinking';
import { handleAlexaRequest } from './alexa/handleAlexaRequest';
import { handleDictation } from './handleDictation';
import { createLinkCode } from './linkCodes';
import { issueLinkToken, revokeLinkTokens } from './linkTokens';
import { SPEECH } from './speech';
import type { VoiceDependencies } from './VoiceContext';

export type { VoiceDependencies };

export function createVoiceFunctions(
  server: ServerContext,
  dependencies: VoiceDependencies,
): CallableFunctions<'createVoiceLinkCode' | 'createVoiceShortcutToken' | 'unlinkVoiceAssistants'> {
  const context = { ...server, ...dependencies };
  return {
    createVoiceLinkCode: defineCallable(context, {
      authorize: requireActiveUser,
      schema: emptyRequestSchema,
      handleRequest: createLinkCode,
    }),
    createVoiceShortcutToken: defineCallable(context, {
      authorize: requireActiveUser,
      schema: emptyRequestSchema,
      handleRequest: async ({ database }, uid) => {
        const token = await database.runTransaction((transaction) =>
          issueLinkToken(context, transaction, uid, 'shortcut'),
        );
        return { token };
      },
    }),
    unlinkVoiceAssistants: defineCallable(context, {
      authorize: requireActiveUser,
      schema: emptyRequestSchema,
      handleRequest: async (_context, uid) => {
        await revokeLinkTokens(context, uid);
        return null;
      },
    }),

    voiceCheckIn: defineEndpoint(context, {
      cors: true,
      handleRequest: handleDictation,
      buildRefusal: () => ({ status: 'invalidRequest', speech: SPEECH.tooLong }),
    }),
    alexaSkill: defineEndpoint(context, { handleRequest: handleAlexaRequest }),
    alexaAccountLinking: definePage(context, { handleRequest: handleAccountLinking }),
  };
}
