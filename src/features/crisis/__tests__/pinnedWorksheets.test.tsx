import { addDays } from '@midpath/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createEmulatorToken } from '@dev/backend/createEmulatorToken';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { launchApp, pressControl, restartApp } from '@tests/support/launchApp';
import { lockApp } from '@tests/support/phoneStates';
import { seedAccount } from '@tests/support/seedAccount';

const TITLE = 'Pros and Cons: drinking';

function buildPinnedRows(context) {
  const date = addDays(context.today, -400);
  return [
    buildSeedRow(context, 'pinnedWorksheets', 'entry', { entryDate: date }),
    buildSeedRow(context, 'journalEntries', 'entry', {
      date,
      kind: 'freeText',
      title: TITLE,
      body: '<p>A clear head tomorrow</p>',
      mood: null,
    }),
  ];
}

function listCopyKeys({ plainStorage }, uid) {
  return [...plainStorage.values.keys()].filter((key) => key.includes(`crisisCopy/${uid}`));
}

async function launchWithPin() {
  const app = await launchApp({ account: { buildExtraRows: buildPinnedRows } });
  await pressControl('Crisis');
  await screen.findByText(TITLE);
  return app;
}

it('opens a result that was pinned over a year ago', async () => {
  await launchWithPin();

  await pressControl(new RegExp(`^${TITLE}`));

  expect(screen.getByText('A clear head tomorrow')).toBeOnTheScreen();
});

it('shows it from the copy while signed out', async () => {
  const { services } = await launchWithPin();
  await act(() => services.backend.auth.signOut());
  await restartApp(services);

  await pressControl('I need help now');

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

it('hides it while the app is locked', async () => {
  const { services } = await launchWithPin();
  await lockApp(services);

  await pressControl('I need help now');

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(screen.queryByText(TITLE, { includeHiddenElements: true })).toBeNull();
});

it('removes it with the signed-out copy', async () => {
  const { services, uid } = await launchWithPin();
  await act(() => services.backend.auth.signOut());

  await pressControl('Remove from this phone');
  await pressControl('Remove');

  await waitFor(() => expect(listCopyKeys(services, uid)).toEqual([]));
});

it('removes it when another account signs in', async () => {
  const { services, server, uid } = await launchWithPin();
  const otherAccount = await seedAccount(server);

  await act(() => services.backend.auth.signInWithToken(createEmulatorToken(otherAccount.uid)));

  await waitFor(() => expect(listCopyKeys(services, uid)).toEqual([]));
});
