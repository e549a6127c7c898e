import { TimestampVerifier } from 'ask-sdk-express-adapter';
import type { VoiceDependencies } from '../../functions/src/voice';

export const DEV_ALEXA_SKILL_ID = 'amzn1.ask.skill.development';
export const DEV_ALEXA_REDIRECT_URI = 'https://alexa.invalid/linked';

/** Only Amazon can sign a request, so development checks the timestamp alone. */
export function createDevVoiceDependencies(): VoiceDependencies {
  return {
    alexaVerifiers: [new TimestampVerifier()],
    getAlexaSettings: () => ({
      skillId: DEV_ALEXA_SKILL_ID,
      redirectUris: [DEV_ALEXA_REDIRECT_URI],
    }),
  };
}
