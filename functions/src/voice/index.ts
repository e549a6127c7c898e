import { onCall, onRequest } from 'firebase-functions/https';
import { requireActiveUser, type CallableFunctions } from '../shared/callables';
import type { ServerContext } from '../shared/ServerContext';
import { handleAccountLinking } from './alexa/handleAccountLinking';
import { handleAlexaRequest } from './alexa/handleAlexaRequest';
import { handleDictation } from './handleDictation';
import { createLinkCode } from './linkCodes';
import { issueLinkToken, revokeLinkTokens } from './linkTokens';
import type { VoiceDependencies } from './VoiceContext';

export type { VoiceDependencies };

export function createVoiceFunctions(
  server: ServerContext,
  dependencies: VoiceDependencies,
): CallableFunctions<'createVoiceLinkCode' | 'createVoiceShortcutToken' | 'unlinkVoiceAssistants'> {
  const context = { ...server, ...dependencies };
  const { database } = server;
  return {
    createVoiceLinkCode: onCall(async (request) =>
      createLinkCode(context, await requireActiveUser(database, request)),
    ),
    createVoiceShortcutToken: onCall(async (request) => {
      const uid = await requireActiveUser(database, request);
      const token = await database.runTransaction((transaction) =>
        issueLinkToken(context, transaction, uid, 'shortcut'),
      );
      return { token };
    }),
    unlinkVoiceAssistants: onCall(async (request) => {
      await revokeLinkTokens(context, await requireActiveUser(database, request));
      return null;
    }),

    voiceCheckIn: onRequest({ cors: true }, (request, response) =>
      handleDictation(context, request, response),
    ),
    alexaSkill: onRequest((request, response) => handleAlexaRequest(context, request, response)),
    alexaAccountLinking: onRequest((request, response) =>
      handleAccountLinking(context, request, response),
    ),
  };
}
