import { DEFAULT_SHARE_SETTINGS, getRowPath } from '@midpath/core';
import { Timestamp } from 'firebase-admin/firestore';
import { buildSampleAccountRows } from '@dev/sampleData/sampleAccount';
import { createDevSharingDependencies } from '@dev/sharing/functionDependencies';
import { SAMPLE_THERAPIST } from '@dev/sharing/sampleProviders';
import { buildSampleGrantRow } from '@dev/sharing/sampleRows';
import { createIsolatedContext } from '@tests/support/serverContext';
import { readRow } from '../../shared/rows';

export const UID = 'client';
export const TODAY = '2026-03-09';
/** The evening of `TODAY` in the client's time zone, which is the next day in UTC. */
const NOW = Date.parse('2026-03-10T03:00:00Z');

const { location, isOrganization, ...profile } = SAMPLE_THERAPIST;

export const PROFILE = profile;
export const PROVIDER = { ...PROFILE, portalAccountId: 'portal-account' };
export const GRANT_REQUEST = { providerId: PROVIDER.id };
export const GRANT_DETAILS = { clientName: 'Sample Client', settings: DEFAULT_SHARE_SETTINGS };

/** Seeds a subscriber and a provider where no trigger fires. `grant` holds overrides for a grant between them. */
export async function createSharingFixture({ grant, ...accountOptions } = {}) {
  const clock = { now: NOW };
  const mailer = { secrets: [], sendMail: jest.fn().mockResolvedValue(undefined) };
  const server = {
    ...createIsolatedContext(),
    ...createDevSharingDependencies(mailer),
    getNow: () => clock.now,
  };
  const { database } = server;
  const context = { uid: UID, now: NOW, today: TODAY, timeZone: 'America/Los_Angeles' };
  const rows = buildSampleAccountRows(context, { subscription: 'active', ...accountOptions });
  if (grant) rows.push(buildSampleGrantRow(context, PROFILE, grant));

  const batch = database.batch().set(database.doc(`providers/${PROVIDER.id}`), PROVIDER);
  for (const { collection, row } of rows) {
    const syncedAt = Timestamp.fromMillis(row.updatedAt);
    batch.set(database.doc(getRowPath(UID, collection, row.id)), { ...row, syncedAt });
  }
  await batch.commit();

  return {
    server,
    clock,
    readGrant: () => readRow(database, UID, 'shareGrants', PROVIDER.id),
    listDocuments: async (path) =>
      (await database.collection(`users/${UID}/${path}`).get()).docs.map((row) => row.data()),
    updateRow: (collection, id, changes) =>
      database
        .doc(getRowPath(UID, collection, id))
        .update({ ...changes, syncedAt: Timestamp.fromMillis(clock.now) }),
  };
}

export function expectRefusal(promise, reason) {
  return expect(promise).rejects.toHaveProperty('details.reason', reason);
}
