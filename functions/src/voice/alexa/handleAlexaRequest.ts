import type { RequestEnvelope } from 'ask-sdk-model';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';
import type { VoiceContext } from '../VoiceContext';
import { createAlexaSkill } from './createAlexaSkill';

async function verifyRequest(context: VoiceContext, request: Request): Promise<void> {
  const { skillId } = context.getAlexaSettings();
  const applicationId: unknown = request.body?.context?.System?.application?.applicationId;
  if (skillId === '' || applicationId !== skillId)
    throw new Error('applicationId is not ALEXA_SKILL_ID');
  // The signature covers the exact bytes, which the parsed body no longer has.
  for (const verifier of context.alexaVerifiers) {
    await verifier.verify(request.rawBody.toString(), request.headers);
  }
}

export async function handleAlexaRequest(
  context: VoiceContext,
  request: Request,
  response: Response,
): Promise<void> {
  try {
    await verifyRequest(context, request);
  } catch (error) {
    logger.warn('Alexa request refused', { reason: (error as Error).message });
    response.status(400).json({ error: 'the skill id, timestamp or signature is invalid' });
    return;
  }
  response.json(await createAlexaSkill(context).invoke(request.body as RequestEnvelope));
}
