import type { Verifier } from 'ask-sdk-express-adapter';
import type { ServerContext } from '../shared/ServerContext';

export interface VoiceDependencies {
  /** Each must accept an Alexa request. The signature verifier fetches Amazon's certificate. */
  alexaVerifiers: Verifier[];
  /** An empty `skillId` refuses every Alexa request. */
  getAlexaSettings: () => { skillId: string; redirectUris: string[] };
}

export type VoiceContext = ServerContext & VoiceDependencies;
