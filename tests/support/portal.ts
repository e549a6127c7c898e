import { randomUUID } from 'node:crypto';
import { buildRowWrite } from '@midpath/core';
import { createEmulatorToken } from '@dev/backend/createEmulatorToken';
import { getLocalAddress } from '@dev/ports';
import { signInAsProvider } from '@dev/sharing/PortalClient';
import { SAMPLE_THERAPIST } from '@dev/sharing/sampleProviders';
import { buildSampleGrantRow } from '@dev/sharing/sampleRows';
import { postDictation } from '@dev/voice/postDictation';
import { EmulatorServer } from './EmulatorServer';
import { seedAccount } from './seedAccount';

/** Returns the `PortalClient` of a provider that no other test uses. */
export function signInAsNewProvider() {
  return signInAsProvider(getLocalAddress(), { ...SAMPLE_THERAPIST, id: randomUUID(), npi: null });
}

/** Signs in a new subscriber, whose writes go through the app's backend code and the rules. */
export async function signInAsClient(accountOptions = {}) {
  const server = new EmulatorServer();
  const context = await seedAccount(server, { subscription: 'active', ...accountOptions });
  const backend = server.createBackend();
  await backend.auth.signInWithToken(createEmulatorToken(context.uid));

  function saveEdits(edits) {
    const now = Date.now();
    const writeContext = { userId: context.uid, now, baseUpdatedAt: 0 };
    const writes = edits.map((edit) => buildRowWrite(edit, writeContext));
    return backend
      .createRemoteRows(context.uid)
      .commitOperations([{ sequence: 1, deviceTime: now, updatedAt: now, writes }]);
  }

  return { ...context, server, backend, saveEdits, callFunction: backend.callFunction };
}

/** Returns a new client and provider with an active grant. `grant` holds overrides for it. */
export async function connectClientAndProvider({ grant, ...accountOptions } = {}) {
  const portal = await signInAsNewProvider();
  const client = await signInAsClient({
    ...accountOptions,
    buildExtraRows: (context) => [buildSampleGrantRow(context, portal.provider, grant)],
  });
  const providerId = portal.provider.id;
  return { portal, client, providerId, grant: await portal.getGrant(client.uid) };
}

/** Links a Siri Shortcut to the account that `backend` is signed in to, and dictates `text`. */
export async function checkInByVoice(backend, text) {
  const { token } = await backend.callFunction('createVoiceShortcutToken', null);
  expect(await postDictation(backend.functionsUrl, token, { text })).toMatchObject({
    status: 'saved',
  });
}

export function expectPermissionDenied(request) {
  return expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}
