import { screen, waitFor } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { buildSampleGrantRow } from '@dev/sharing/sampleRows';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import { launchApp, navigateTo, pressControl, typeText } from '@tests/support/launchApp';
import { expectPermissionDenied, signInAsNewProvider } from '@tests/support/portal';

const server = new EmulatorServer();

function buildJournalRows(context) {
  const fields = { date: context.today, kind: 'freeText', title: 'Private', body: '', mood: null };
  return [buildSeedRow(context, 'journalEntries', 'today', fields)];
}

it('check 7: a provider with card-only access sees the card and not the journal', async () => {
  const portal = await signInAsNewProvider();
  const { code } = await portal.callFunction('createProviderCode', null);
  const app = await launchApp({
    server,
    account: { subscription: 'active', historyDayCount: 2, buildExtraRows: buildJournalRows },
  });
  await pressControl('Mood 3, Okay', 'radio');

  await navigateTo('Sharing');
  await pressControl('Add provider');
  await typeText('Invite code', ` ${code.toLowerCase().replace('-', ' ')} `);
  await pressControl('Continue');
  await screen.findByText(portal.provider.name);
  await typeText('Your name', 'Sample Client');
  await pressControl('Start sharing');
  await screen.findByText(/^Sharing since/);

  const grant = await portal.getGrant(app.uid);
  await waitFor(async () =>
    expect(await portal.listLiveRows(grant, 'diaryEntries')).toMatchObject([
      { date: app.today, mood: 3 },
    ]),
  );
  await expectPermissionDenied(portal.listLiveRows(grant, 'journalEntries'));
});

it('check 8: after a revoke, the provider’s next request is refused', async () => {
  const portal = await signInAsNewProvider();
  const app = await launchApp({
    server,
    account: {
      subscription: 'active',
      historyDayCount: 2,
      buildExtraRows: (context) => [buildSampleGrantRow(context, portal.provider)],
    },
  });
  const grant = await portal.getGrant(app.uid);
  expect(await portal.listLiveRows(grant, 'diaryEntries')).toHaveLength(2);

  await navigateTo('Sharing');
  await pressControl(/^Sample Therapist/);
  await pressControl('Stop sharing');
  await pressControl('Yes, stop sharing');
  await screen.findByRole('heading', { name: 'Sharing has stopped' });

  await expectPermissionDenied(portal.listLiveRows(grant, 'diaryEntries'));
  expect(await portal.listGrants()).toEqual([]);
});
