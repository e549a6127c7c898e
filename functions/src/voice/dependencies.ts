import { rootCertificates } from 'node:tls';
import { TimestampVerifier } from 'ask-sdk-express-adapter';
import { defineString } from 'firebase-functions/params';
import { createSignatureVerifier } from './alexa/createSignatureVerifier';
import type { VoiceDependencies } from './VoiceContext';

const skillId = defineString('ALEXA_SKILL_ID', { default: '' });
const redirectUris = defineString('ALEXA_REDIRECT_URIS', { default: '' });

const CHAIN_TIMEOUT_MS = 4000;

async function fetchChain(url: string): Promise<string> {
  const response = await fetch(url, {
    redirect: 'error',
    signal: AbortSignal.timeout(CHAIN_TIMEOUT_MS),
  });
  if (!response.ok)
    throw new Error(`SignatureCertChainUrl responded with status=${response.status}`);
  return response.text();
}

export function createVoiceDependencies(): VoiceDependencies {
  return {
    alexaVerifiers: [
      new TimestampVerifier(),
      createSignatureVerifier({ trustedRoots: rootCertificates, fetchChain }),
    ],
    getAlexaSettings: () => ({
      skillId: skillId.value().trim(),
      redirectUris: redirectUris
        .value()
        .split(/[\s,]+/)
        .filter(Boolean),
    }),
  };
}
