import { act, screen, waitFor } from '@testing-library/react-native';
import { BackendError } from '@/services';
import { launchApp, navigateTo, pressControl, restartApp } from '@tests/support/launchApp';
import { createDeferred } from '@tests/support/waitUntil';

it('keeps everything on the phone when the server does not confirm a deletion', async () => {
  const { services } = await launchApp({ account: { historyDayCount: 1 } });
  act(() => services.network.setOnline(false));
  await navigateTo('DeleteAccount');

  await pressControl('Delete account');
  await pressControl('Delete my account');
  await screen.findByText('We couldn’t confirm the deletion');
  await restartApp(services);

  expect(screen.getByRole('button', { name: /filled in$/ })).toBeOnTheScreen();
});

it('erases an account that another phone deleted, once its sign-in is lost', async () => {
  const { services, server } = await launchApp({
    account: { historyDayCount: 1, hasWriting: true },
  });
  server.callables.isAccountDeleted = async () => true;
  server.callables.unregisterPushDevice = async () => null;

  await act(() => services.backend.auth.signOut());

  await waitFor(async () =>
    expect(await services.encryptedStorage.listKeys()).toEqual(['session']),
  );
});

it('reports a deletion that fails after the user has gone back', async () => {
  const { server } = await launchApp();
  const response = createDeferred();
  server.callables.deleteAccount = () => response.promise;
  await navigateTo('DeleteAccount');
  await pressControl('Delete account');
  await pressControl('Delete my account');
  await pressControl('Back');

  await act(async () => response.resolve(Promise.reject(new BackendError('timeout'))));

  expect(
    await screen.findByText(/^We couldn’t confirm that your account was deleted/),
  ).toBeOnTheScreen();
});
