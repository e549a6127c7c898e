import { act, screen, waitFor } from '@testing-library/react-native';
import { createEmulatorToken } from '@dev/backend/createEmulatorToken';
import { launchApp, pressControl, restartApp } from '@tests/support/launchApp';
import { seedAccount } from '@tests/support/seedAccount';
import { readCrisisCopy, removeCrisisCopy } from '../personalContent/crisisCopy';

const ITEM_TITLE = 'Talk to my sister';

async function launchWithCopy() {
  const app = await launchApp({ account: { hasWriting: true } });
  await waitFor(async () => expect(await readCrisisCopy(app.services, app.uid)).toBeDefined());
  return app;
}

function expireSession({ backend }) {
  return act(() => backend.auth.signOut());
}

function failReads({ plainStorage }, keyPart) {
  plainStorage.beforeRead = (key) => {
    if (key.includes(keyPart)) throw new Error(`read of ${key} failed`);
  };
}

function expectBuiltInContentOnly() {
  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  expect(screen.getByText('Paced breathing')).toBeOnTheScreen();
  expect(screen.queryByText(ITEM_TITLE)).toBeNull();
  expect(screen.queryByText('My safety plan')).toBeNull();
}

it('shows the items and the plan after a lost sign-in and a restart', async () => {
  const { services } = await launchWithCopy();
  await expireSession(services);
  await restartApp(services);

  await pressControl('I need help now');

  expect(await screen.findByText(ITEM_TITLE)).toBeOnTheScreen();
  await pressControl(/^My safety plan/);
  expect(await screen.findByText('Two bad nights in a row')).toBeOnTheScreen();
});

it('stays open, without its editing controls, when the sign-in is lost', async () => {
  const { services } = await launchWithCopy();
  await pressControl('Crisis');

  await expireSession(services);

  expect(await screen.findByText(ITEM_TITLE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add item' })).toBeNull();
});

it('does not write the copy again after removeCrisisCopy', async () => {
  const { services } = await launchWithCopy();

  await act(async () => {
    await services.backend.auth.signOut();
    await removeCrisisCopy(services);
  });
  await restartApp(services);

  expect(await readCrisisCopy(services, null)).toBeUndefined();
});

it('removes the copy when another account signs in, even before its first sync', async () => {
  const { services, server } = await launchWithCopy();
  const otherAccount = await seedAccount(server);
  await expireSession(services);
  services.requests.intercept = () => new Promise(() => {});

  await act(() => services.backend.auth.signInWithToken(createEmulatorToken(otherAccount.uid)));

  await waitFor(async () => expect(await readCrisisCopy(services, null)).toBeUndefined());
});

it('lets a signed-out user remove the copy', async () => {
  const { services } = await launchWithCopy();
  await expireSession(services);
  await pressControl('I need help now');

  await pressControl('Remove from this phone');
  await pressControl('Remove');

  await waitFor(expectBuiltInContentOnly);
  expect(await readCrisisCopy(services, null)).toBeUndefined();
});

it('shows nothing personal while the app is locked', async () => {
  const { services, uid } = await launchWithCopy();
  await services.encryptedStorage.writeValue('session', { uid, isLockEnabled: true });
  services.deviceLock.result = 'refused';
  await restartApp(services);

  await pressControl('I need help now');

  await screen.findByText(/^Unlock Midpath to see/);
  expectBuiltInContentOnly();
});

it('shows nothing personal when the lock setting cannot be read', async () => {
  const { services } = await launchWithCopy();
  failReads(services, 'midpath/session');
  await restartApp(services);

  await pressControl('I need help now');

  expectBuiltInContentOnly();
});

it('shows the copy when the account’s rows cannot be read', async () => {
  const { services } = await launchWithCopy();
  failReads(services, '/rows/');
  await restartApp(services);

  await pressControl('I need help now');

  expect(await screen.findByText(ITEM_TITLE)).toBeOnTheScreen();
});

it('keeps the built-in content when the copy cannot be read', async () => {
  const { services } = await launchWithCopy();
  await expireSession(services);
  failReads(services, 'crisisCopy');

  await pressControl('I need help now');

  await screen.findByText(/^We couldn’t read your safety plan/);
  expectBuiltInContentOnly();
});

it('opens from the crash screen, without links to routes that are absent there', async () => {
  const { services } = await launchWithCopy();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  services.RichTextEditor = () => {
    throw new Error('render failed');
  };
  await pressControl('Journal', 'tab');
  await pressControl('New entry');

  await pressControl('I need help now');

  expect(await screen.findByText(ITEM_TITLE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add item' })).toBeNull();
  consoleError.mockRestore();
});
