import {
  addDays,
  buildAnswerEdits,
  buildUpdateEdit,
  DEFAULT_SHARE_SETTINGS,
  ENTRY_COLLECTIONS,
  getRowPath,
} from '@midpath/core';
import { createEmulatorToken } from '@dev/backend/createEmulatorToken';
import { getLocalAddress } from '@dev/ports';
import { signInAsProvider } from '@dev/sharing/PortalClient';
import { SAMPLE_CLINIC } from '@dev/sharing/sampleProviders';
import { buildSampleEntitlementRows } from '@dev/subscription/sampleRows';
import { createEmailAddress, listMail } from '@tests/support/mailbox';
import {
  connectClientAndProvider,
  expectPermissionDenied,
  signInAsClient,
  signInAsNewProvider,
} from '@tests/support/portal';
import { createSharedContext } from '@tests/support/serverContext';
import { waitUntil } from '@tests/support/waitUntil';
import { createProvider } from '../../scripts/support/createProvider';

const ALL_SCOPES = { card: true, journal: true, assessments: true, analytics: true };
const GRANT_DETAILS = { clientName: 'Sample Client', settings: DEFAULT_SHARE_SETTINGS };

function listIds(rows) {
  return rows.map(({ id }) => id).sort();
}

describe('connecting', () => {
  it('lists a client who redeemed the provider’s code', async () => {
    const [portal, client] = await Promise.all([signInAsNewProvider(), signInAsClient()]);
    const { code } = await portal.callFunction('createProviderCode', null);

    await client.callFunction('redeemProviderCode', { ...GRANT_DETAILS, code });

    expect(await portal.listGrants()).toMatchObject([
      { userId: client.uid, clientName: 'Sample Client', isPaused: false },
    ]);
  });

  it('lists a client only after the provider accepts the mailed invite', async () => {
    const portal = await signInAsProvider(getLocalAddress(), SAMPLE_CLINIC);
    const client = await signInAsClient();
    const email = createEmailAddress();
    await client.callFunction('createClientInvite', { ...GRANT_DETAILS, npi: SAMPLE_CLINIC.npi });
    await client.callFunction('mailClientInvite', { providerId: SAMPLE_CLINIC.id, email });
    await expect(portal.getGrant(client.uid)).rejects.toThrow('no active grant');

    const code = await waitUntil(
      async () => (await listMail(email))[0].text.match(/code (\S+)/)[1],
    );
    await portal.callFunction('acceptClientInvite', { code });

    expect(await portal.getGrant(client.uid)).toMatchObject({ status: 'active' });
  });

  it('refuses a portal callable to an account without the role', async () => {
    const client = await signInAsClient();

    await expect(client.callFunction('createProviderCode', null)).rejects.toMatchObject({
      reason: 'notProvider',
    });
  });

  it('allows a portal callable after the operator script grants the role', async () => {
    const { uid, server } = await signInAsClient();
    await createProvider(createSharedContext(), { account: uid, name: 'Sample', role: 'Coach' });
    const backend = server.createBackend();

    await backend.auth.signInWithToken(createEmulatorToken(uid));

    expect((await backend.callFunction('createProviderCode', null)).code).toMatch(/^\w{5}-\w{5}$/);
  });
});

describe('a live grant', () => {
  it('shows the client the same rows that the provider reads', async () => {
    const { portal, client, grant, providerId } = await connectClientAndProvider({
      historyDayCount: 3,
      hasWriting: true,
      grant: { scopes: ALL_SCOPES },
    });
    const previewedParts = [
      ['card', 'entry', 'diaryEntries'],
      ['card', 'targets', 'entryTargets'],
      ['card', 'skills', 'entrySkills'],
      ['card', 'activities', 'entryActivities'],
      ['journal', 'entry', 'journalEntries'],
      ['assessments', 'entry', 'assessmentResponses'],
    ];

    for (const [scope, field, collectionName] of previewedParts) {
      const { items } = await client.callFunction('previewSharedData', { providerId, scope });
      const providerRows = await portal.listLiveRows(grant, collectionName);

      expect(providerRows).not.toEqual([]);
      expect(listIds(items.flatMap((item) => item[field]))).toEqual(listIds(providerRows));
    }
  });

  it('gives aggregates, and no card, to a provider with only the analytics scope', async () => {
    const { portal, client, grant } = await connectClientAndProvider({
      historyDayCount: 3,
      grant: { scopes: { ...DEFAULT_SHARE_SETTINGS.scopes, card: false, analytics: true } },
    });

    const { periods } = await portal.callFunction('getClientAnalytics', { clientId: client.uid });

    expect(periods).toMatchObject(
      [7, 30, 90].map((maxDayCount) => ({ maxDayCount, analytics: { filledDayCount: 3 } })),
    );
    await expectPermissionDenied(portal.listLiveRows(grant, 'diaryEntries'));
  });

  it('lists an assessment that the provider assigned', async () => {
    const { portal, client, grant } = await connectClientAndProvider({
      grant: { scopes: ALL_SCOPES },
    });

    await portal.callFunction('assignAssessment', { clientId: client.uid, assessmentId: 'gad-7' });

    expect(await portal.listAssignments(grant)).toMatchObject([
      { userId: client.uid, assessmentId: 'gad-7', providerName: portal.provider.name },
    ]);
  });

  it('pauses when the entitlement ends, and resumes when it is renewed', async () => {
    const { portal, client, grant } = await connectClientAndProvider({ historyDayCount: 1 });
    const waitForPauseState = (isPaused) =>
      waitUntil(async () => expect(await portal.getGrant(client.uid)).toMatchObject({ isPaused }));

    await client.server.seedRows(buildSampleEntitlementRows(client, 'expired'));
    await waitForPauseState(true);
    await expectPermissionDenied(portal.listLiveRows(grant, 'diaryEntries'));

    await client.server.seedRows(buildSampleEntitlementRows(client, 'active'));
    await waitForPauseState(false);
    expect(await portal.listLiveRows(grant, 'diaryEntries')).toHaveLength(1);
  });
});

describe('a grant that is not live', () => {
  async function connectAndSend() {
    const connection = await connectClientAndProvider({
      historyDayCount: 2,
      hasWriting: true,
      grant: { live: false, scopes: ALL_SCOPES },
    });
    await connection.client.callFunction('sendCopies', { providerId: connection.providerId });
    return connection;
  }

  it('gives the provider a new card only after the next send', async () => {
    const { portal, client, grant, providerId } = await connectAndSend();
    await client.saveEdits(buildAnswerEdits(client.today, undefined, [{ type: 'mood', mood: 4 }]));
    expect(await portal.listSentCopies(grant, 'card')).toHaveLength(2);

    await client.callFunction('sendCopies', { providerId });

    const [newestCopy] = await portal.listSentCopies(grant, 'card');
    expect(newestCopy).toMatchObject({ date: client.today, entry: { mood: 4 } });
  });

  it.each(['card', 'journal', 'assessments'])(
    'loses the %s copy of a deleted entry',
    async (scope) => {
      const { portal, client, grant } = await connectAndSend();
      const [copy, ...otherCopies] = await portal.listSentCopies(grant, scope);

      const entryPath = getRowPath(client.uid, ENTRY_COLLECTIONS[scope], copy.entry.id);
      await createSharedContext().database.doc(entryPath).update({ deletedAt: Date.now() });

      await waitUntil(async () =>
        expect(await portal.listSentCopies(grant, scope)).toEqual(otherCopies),
      );
    },
  );

  it('loses the copy of a journal entry that moves before the start date', async () => {
    const { portal, client, grant } = await connectAndSend();
    const [copy, ...otherCopies] = await portal.listSentCopies(grant, 'journal');

    const date = addDays(grant.startDate, -1);
    await client.saveEdits([buildUpdateEdit('journalEntries', copy.entry, { date })]);

    await waitUntil(async () =>
      expect(await portal.listSentCopies(grant, 'journal')).toEqual(otherCopies),
    );
  });
});
