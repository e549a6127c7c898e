import { addDays, DATED_COLLECTIONS, DAY_MS, getMonth } from '@midpath/core';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { BackendError } from '@/services';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { FakeServer } from '@dev/fakes/FakeServer';
import {
  launchApp,
  navigateTo,
  openTab,
  pressControl,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

function failStorage(key) {
  if (key.startsWith('midpath/')) throw new Error('simulated storage failure');
}

it('says that the phone is offline', async () => {
  const { services } = await launchApp();

  act(() => services.network.setOnline(false));

  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});

function launchWithStalledRestore() {
  const server = Object.assign(new FakeServer(), { pageSize: 10 });
  let historyRequestCount = 0;
  const stallOlderPages = (name, sendRequest) =>
    name === 'fetchHistory' && ++historyRequestCount > DATED_COLLECTIONS.length
      ? new Promise(() => undefined)
      : sendRequest();

  return launchApp({
    server,
    account: { historyDayCount: 60 },
    configure: ({ requests }) => (requests.intercept = stallOlderPages),
  });
}

it('shows how far back a new phone has restored', async () => {
  await launchWithStalledRestore();

  expect(screen.getByText(/^Restoring your history, now back to/)).toBeOnTheScreen();
});

it('does not let typing replace a note that is not restored yet', async () => {
  const { today } = await launchWithStalledRestore();

  await navigateTo('Card', { date: addDays(today, -50) });

  await screen.findByText(/^This day hasn’t been restored/);
  expect(screen.getByLabelText('Note')).toHaveProp('readOnly', true);
});

it('offers a repair when an older month cannot be decrypted', async () => {
  const { services, today } = await launchApp({ account: { historyDayCount: 100 } });
  const date = addDays(today, -100);
  const { values } = services.plainStorage;
  values.set(
    [...values.keys()].find((key) => key.endsWith(`diaryEntries/${getMonth(date)}`)),
    '1:corrupt',
  );
  await navigateTo('Card', { date });
  await screen.findByText('That didn’t load');
  await pressControl('Back');

  await pressControl('Repair');
  await pressControl('Download again');
  await screen.findByRole('heading', { name: /day’s card$/ });
  await navigateTo('Card', { date });

  expect(await screen.findByRole('radio', { name: /^Mood/, checked: true })).toBeOnTheScreen();
});

describe('a failed save', () => {
  async function failToSaveMood() {
    const { services } = await launchApp();
    act(() => services.network.setOnline(false));
    services.plainStorage.beforeWrite = failStorage;
    await pressControl('Mood 3, Okay', 'radio');
    await screen.findByText('Your last change isn’t saved yet');
    return services;
  }

  it('shows Not saved and keeps the answer', async () => {
    await failToSaveMood();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Mood 3, Okay' })).toBeChecked();
  });

  it('shows Saved after a successful Retry', async () => {
    const services = await failToSaveMood();
    services.plainStorage.beforeWrite = undefined;

    await pressControl('Retry');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });
});

describe('a refused write', () => {
  async function saveRefusedMood() {
    const app = await launchApp();
    app.server.shouldRefuse = () => true;
    await pressControl('Mood 3, Okay', 'radio');
    await screen.findByText('1 change hasn’t synced');
    return app;
  }

  it('syncs on Retry once the server accepts it', async () => {
    const app = await saveRefusedMood();
    app.server.shouldRefuse = () => false;

    await pressControl('Retry');

    await waitForServerRows(app, 'diaryEntries', [{ mood: 3 }]);
  });

  it('leaves the card on Discard', async () => {
    await saveRefusedMood();

    await pressControl('Discard');
    await pressControl('Discard changes');

    await waitFor(() =>
      expect(screen.getByRole('radio', { name: 'Mood 3, Okay' })).not.toBeChecked(),
    );
  });
});

it('names a refused item and the reason', async () => {
  const { server, services, uid } = await launchApp({ account: { subscription: 'active' } });
  server.shouldRefuse = ({ collection }) => collection === 'crisisItems';
  await navigateTo('CrisisItemEditor');
  await typeText('Title', 'Call home');
  await pressControl('Save');
  const [entitlement] = await server.listRows(uid, 'entitlements');

  server.writeRow('entitlements', { ...entitlement, active: false, expiresAt: 1 });
  await restartApp(services);

  expect(
    await screen.findByText(/a crisis item \(“Call home”\). Adding it needs a subscription/),
  ).toBeOnTheScreen();
});

it('shows a toast above the tab bar’s banner', async () => {
  const { services } = await launchApp();
  fireEvent(screen.getByRole('tab', { name: 'Today' }), 'layout', {
    nativeEvent: { layout: { height: 240 } },
  });
  services.plainStorage.beforeWrite = failStorage;

  await pressControl('Mood 3, Okay', 'radio');

  await screen.findByText(/^That didn’t save/);
  const bottoms = screen.root.findAll(({ props }) => StyleSheet.flatten(props.style)?.bottom > 240);
  expect(within(bottoms[0]).getByText(/^That didn’t save/)).toBeOnTheScreen();
});

it('announces a banner to the screen reader', async () => {
  const { services } = await launchApp();

  act(() => services.network.setOnline(false));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^You’re offline/),
  );
});

it('does not claim a backup while the server refuses the account', async () => {
  const { services } = await launchApp();
  services.requests.intercept = () => Promise.reject(new BackendError('refused'));

  await restartApp(services);
  await openTab('You');

  expect(await screen.findByText('We can’t check your backup.')).toBeOnTheScreen();
});

it('moves a text that a merge had no room for to the journal', async () => {
  const fields = { source: 'crisisItems', sourceDate: null, text: 'Other steps', isHtml: false };
  const app = await launchApp({
    account: {
      buildExtraRows: (context) => [buildSeedRow(context, 'unmergedTexts', 'text', fields)],
    },
  });

  await pressControl('Read it');
  await pressControl('Keep it in my journal');

  await waitForServerRows(app, 'journalEntries', [
    { body: expect.stringContaining('Other steps') },
  ]);
});

it('moves a card that a fast clock dated next year to today', async () => {
  const app = await launchApp({ configure: ({ clock }) => (clock.offsetMs = 365 * DAY_MS) });
  app.server.shouldRefuse = ({ row }) => Date.parse(row.date) > Date.now();
  await pressControl('Shame, 3 of 5', 'radio');

  await pressControl('Move to today');

  await waitForServerRows(app, 'entryTargets', [{ date: app.today, rating: 3 }]);
  await waitFor(() => expect(screen.queryByText('This card is dated in the future')).toBeNull());
});

it('opens the entries on Retry after a failed read at launch', async () => {
  const { services } = await launchApp({ account: { historyDayCount: 1 } });
  services.plainStorage.beforeRead = failStorage;
  await restartApp(services);
  expect(screen.getByText('We couldn’t open your entries')).toBeOnTheScreen();
  services.plainStorage.beforeRead = undefined;

  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: /filled in$/ })).toBeOnTheScreen();
});
