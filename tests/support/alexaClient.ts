import { randomUUID } from 'node:crypto';
import { DEV_ALEXA_SKILL_ID } from '@dev/voice/functionDependencies';

export function buildIntent(name, slotValues = {}) {
  const slots = Object.entries(slotValues).map(([slotName, value]) => [
    slotName,
    { name: slotName, value },
  ]);
  return { type: 'IntentRequest', intent: { name, slots: Object.fromEntries(slots) } };
}

/** Posts `request` in Alexa's envelope. `signBody` returns the headers for the exact body. */
export async function postAlexaRequest(
  url,
  request,
  { token, attributes = {}, applicationId = DEV_ALEXA_SKILL_ID, signBody },
) {
  const system = { application: { applicationId }, user: { accessToken: token } };
  const body = JSON.stringify({
    version: '1.0',
    session: { ...system, attributes },
    context: { System: system },
    request: { requestId: randomUUID(), timestamp: new Date().toISOString(), ...request },
  });
  const headers = { 'content-type': 'application/json', ...signBody?.(body) };
  const httpResponse = await fetch(url, { method: 'POST', headers, body });
  const { response, sessionAttributes } = await httpResponse.json();
  return {
    ...response,
    status: httpResponse.status,
    speech: response?.outputSpeech?.ssml,
    attributes: sessionAttributes,
  };
}
