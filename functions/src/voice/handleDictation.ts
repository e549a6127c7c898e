import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { object, string } from 'yup';
import type { ServerContext } from '../shared/ServerContext';
import { logCheckInFailure } from './logCheckInFailure';
import { processUtterance } from './processUtterance';
import { buildCheckInSpeech, SPEECH } from './speech';

const HTTP_STATUS_CODES = {
  saved: 200,
  question: 200,
  invalidRequest: 400,
  unlinked: 401,
  cardDeleted: 409,
  failure: 500,
};

interface DictationReply {
  status: keyof typeof HTTP_STATUS_CODES;
  speech: string;
}

const bodySchema = object({ text: string().defined(), requestId: string().max(200) })
  .strict()
  .required();

async function buildReply(context: ServerContext, request: Request): Promise<DictationReply> {
  const body: unknown = request.body;
  if (request.method !== 'POST' || !bodySchema.isValidSync(body)) {
    return { status: 'invalidRequest', speech: SPEECH.invalidRequest };
  }
  // The user pastes the header by hand, with or without the scheme.
  const token = request
    .header('authorization')
    ?.replace(/bearer/gi, '')
    .trim();
  const result = await processUtterance(context, {
    token,
    utterance: body.text,
    requestId: body.requestId,
  });
  if (result.status !== 'processed')
    return { status: result.status, speech: SPEECH[result.status] };

  const speech = buildCheckInSpeech(result.savedCount, result.parseErrors, result.skills);
  return result.parseErrors.length === 0
    ? { status: 'saved', speech }
    : { status: 'question', speech: `${speech} ${SPEECH.checkInAgain}` };
}

/** The endpoint of the Siri Shortcut. Every response has a `speech` for the shortcut to say. */
export async function handleDictation(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  const reply = await buildReply(context, request).catch((error: Error): DictationReply => {
    logCheckInFailure(error);
    return { status: 'failure', speech: SPEECH.failure };
  });
  response.status(HTTP_STATUS_CODES[reply.status]).json(reply);
}
