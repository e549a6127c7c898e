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

describe('connecting', () => {
  it('lists a client who redeemed the provider’s code', async () => {
    const [portal, client] = await Promise.all([signInAsNewProvider(), signInAsClient()]);
    const { code } = await portal.callFunction('createProviderCode', null);

    await client.callFunction('redeemProviderCode', { ...GRANT_DETAILS, code });

    expect(await portal.listGrants()).toMatchObject([
      { userId: client.uid, clientName: 'Sample Client', isPaused: false },
    ]);
  });

  async function inviteClinic() {
    const portal = await signInAsProvider(getLocalAddress(), SAMPLE_CLINIC);
    const client = await signInAsClient();
    await client.callFunction('createClientInvite', { ...GRANT_DETAILS, npi: SAMPLE_CLINIC.npi });
    return { portal, client };
  }

  it('does not list a client whose invite is pending', async () => {
    const { portal, client } = await inviteClinic();

    await expect(portal.getGrant(client.uid)).rejects.toThrow('no active grant');
  });

  it('lists a client after the provider accepts the mailed invite', async () => {
    const { portal, client } = await inviteClinic();
    const email = createEmailAddress();
    await client.callFunction('mailClientInvite', { providerId: SAMPLE_CLINIC.id, email });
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

describe('a grant with only the analytics scope', () => {
  const scopes = { ...DEFAULT_SHARE_SETTINGS.scopes, card: false, analytics: true };

  async function readPeriods(historyDayCount) {
    const { portal, client } = await connectClientAndProvider({
      historyDayCount,
      grant: { scopes },
    });
    return (await portal.callFunction('getClientAnalytics', { clientId: client.uid })).periods;
  }

  it('gives no period for a first card', async () => {
    expect(await readPeriods(1)).toEqual([]);
  });

  it('gives three periods from the seventh card on', async () => {
    expect(await readPeriods(8)).toMatchObject([
      { maxDayCount: 7, analytics: { filledDayCount: 5 } },
      { maxDayCount: 30, analytics: { filledDayCount: 7 } },
      { maxDayCount: 90, analytics: { filledDayCount: 7 } },
    ]);
  });

  it('gives no card', async () => {
    const { portal, grant } = await connectClientAndProvider({
      historyDayCount: 1,
      grant: { scopes },
    });

    await expectPermissionDenied(portal.listLiveRows(grant, 'diaryEntries'));
  });
});

describe('a grant whose entitlement has ended', () => {
  async function setSubscription({ portal, client }, subscription) {
    const isPaused = subscription === 'expired';
    await client.server.seedRows(buildSampleEntitlementRows(client, subscription));
    await waitUntil(async () =>
      expect(await portal.getGrant(client.uid)).toMatchObject({ isPaused }),
    );
  }

  async function connectAndExpire() {
    const connection = await connectClientAndProvider({ historyDayCount: 1 });
    await setSubscription(connection, 'expired');
    return connection;
  }

  it('gives no card', async () => {
    const { portal, grant } = await connectAndExpire();

    await expectPermissionDenied(portal.listLiveRows(grant, 'diaryEntries'));
  });

  it('resumes when the entitlement is renewed', async () => {
    const { portal, client, grant } = await connectAndExpire();

    await setSubscription({ portal, client }, 'active');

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

  async function sendThenAddCard() {
    const { client, ...connection } = await connectAndSend();
    await client.saveEdits(buildAnswerEdits(client.today, undefined, [{ type: 'mood', mood: 4 }]));
    return { client, ...connection };
  }

  it('withholds a card that was added after the send', async () => {
    const { portal, grant } = await sendThenAddCard();

    expect(await portal.listSentCopies(grant, 'card')).toHaveLength(2);
  });

  it('gives the provider a new card at the next send', async () => {
    const { portal, client, grant, providerId } = await sendThenAddCard();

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
