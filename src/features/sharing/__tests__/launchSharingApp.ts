import { applyShareSetting } from '@midpath/core';
import { SAMPLE_THERAPIST } from '@dev/sharing/sampleProviders';
import { buildSampleGrantRow } from '@dev/sharing/sampleRows';
import { launchApp } from '@tests/support/launchApp';

export const PROVIDER_ROUTE = { providerId: SAMPLE_THERAPIST.id };
export const EXPIRED_INVITE = {
  status: 'pending',
  invite: { code: 'ABCDE12345', message: '', expiresAt: 1 },
};

/** Launches a subscriber's app. `grant` holds overrides for a grant to the sample therapist. */
export async function launchSharingApp({ grant, buildExtraRows, ...accountOptions } = {}) {
  const app = await launchApp({
    account: {
      subscription: 'active',
      ...accountOptions,
      buildExtraRows: (context) => [
        ...(grant ? [buildSampleGrantRow(context, SAMPLE_THERAPIST, grant)] : []),
        ...(buildExtraRows?.(context) ?? []),
      ],
    },
  });
  const { server, uid } = app;
  const readGrant = () => server.readRow(uid, 'shareGrants', SAMPLE_THERAPIST.id);
  const updateGrant = async (changes) =>
    server.writeRow('shareGrants', { ...readGrant(), ...changes, updatedAt: Date.now() });

  Object.assign(server.callables, {
    changeShareSetting: ({ name, isOn }) => updateGrant(applyShareSetting(readGrant(), name, isOn)),
    listUnsentScopes: async () => [],
    revokeGrant: () => updateGrant({ status: 'revoked', invite: null }),
  });
  return { ...app, readGrant, updateGrant };
}
