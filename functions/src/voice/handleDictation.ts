import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { object, string } from 'yup';
import type { ServerContext } from '../shared/ServerContext';
import { processUtterance } from './processUtterance';
import { buildQuestion, buildReply, SPEECH } from './speech';

const HTTP_STATUS_CODES = {
  saved: 200,
  question: 200,
  crisis: 200,
  invalidRequest: 400,
  unlinked: 401,
  cardDeleted: 409,
  rateLimited: 429,
  failure: 500,
};

interface DictationReply {
  status: keyof typeof HTTP_STATUS_CODES;
  speech: string;
}

const bodySchema = object({ text: string().defined(), requestId: string().max(200) })
  .strict()
  .required();

async function processDictation(context: ServerContext, request: Request): Promise<DictationReply> {
  const body: unknown = request.body;
  if (request.method !== 'POST' || !bodySchema.isValidSync(body)) {
    return { status: 'invalidRequest', speech: SPEECH.invalidRequest };
  }
  // The user pastes the header by hand, with or without the scheme.
  const token = request
    .header('authorization')
    ?.replace(/bearer/gi, '')
    .trim();
  const { status, savedRatings, parseErrors, skills } = await processUtterance(context, {
    token,
    spokenText: body.text,
    requestId: body.requestId,
  });
  if (status !== 'processed') return { status, speech: buildReply(savedRatings, SPEECH[status]) };
  if (parseErrors.length === 0) return { status: 'saved', speech: buildReply(savedRatings) };

  const questions = parseErrors.map((error) => buildQuestion(error, skills));
  return {
    status: 'question',
    speech: buildReply(savedRatings, ...questions, SPEECH.checkInAgain),
  };
}

/** The endpoint of the Siri Shortcut. Every response has a `speech` for the shortcut to say. */
export async function handleDictation(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  const reply = await processDictation(context, request);
  response.status(HTTP_STATUS_CODES[reply.status]).json(reply);
}
