import { SkillRequestSignatureVerifier, TimestampVerifier } from 'ask-sdk-express-adapter';
import { defineString } from 'firebase-functions/params';
import type { VoiceDependencies } from './VoiceContext';

const skillId = defineString('ALEXA_SKILL_ID', { default: '' });
const redirectUris = defineString('ALEXA_REDIRECT_URIS', { default: '' });

export function createVoiceDependencies(): VoiceDependencies {
  return {
    alexaVerifiers: [new TimestampVerifier(), new SkillRequestSignatureVerifier()],
    getAlexaSettings: () => ({
      skillId: skillId.value().trim(),
      redirectUris: redirectUris
        .value()
        .split(/[\s,]+/)
        .filter(Boolean),
    }),
  };
}
