import type { RequestEnvelope } from 'ask-sdk-model';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import type { VoiceContext } from '../VoiceContext';
import { createAlexaSkill } from './createAlexaSkill';

async function isAuthenticRequest(context: VoiceContext, request: Request): Promise<boolean> {
  const { skillId } = context.getAlexaSettings();
  const applicationId: unknown = request.body?.context?.System?.application?.applicationId;
  if (skillId === '' || applicationId !== skillId) return false;
  try {
    // The signature covers the exact bytes, which the parsed body no longer has.
    for (const verifier of context.alexaVerifiers) {
      await verifier.verify(request.rawBody.toString(), request.headers);
    }
    return true;
  } catch {
    return false;
  }
}

export async function handleAlexaRequest(
  context: VoiceContext,
  request: Request,
  response: Response,
): Promise<void> {
  if (await isAuthenticRequest(context, request)) {
    response.json(await createAlexaSkill(context).invoke(request.body as RequestEnvelope));
  } else {
    response.status(400).json({ error: 'the skill id, timestamp or signature is invalid' });
  }
}
