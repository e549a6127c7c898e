import { act, screen } from '@testing-library/react-native';
import { launchApp, pressControl, restartApp } from '@tests/support/launchApp';

const NOTICE_TITLE = '1 item didn’t fit on your card';

let services;

/** Chooses two starter targets offline, while another phone uses four of the five. */
beforeEach(async () => {
  const app = await launchApp({ account: { isOnboarded: false } });
  const { server, uid } = app;
  services = app.services;
  await pressControl('Choose my own');
  act(() => services.network.setOnline(false));
  for (const name of [/^Anxiety/, /^Envy/]) await pressControl(name, 'checkbox');
  for (const name of ['Continue', 'Skip', 'Skip', 'Skip', 'Skip']) await pressControl(name);
  const starterTargetIds = ['first', 'second', 'third', 'fourth'];
  server.writeRow('users', { ...server.readRow(uid, 'users', uid), starterTargetIds });
  act(() => services.network.setOnline(true));
  await screen.findByText(NOTICE_TITLE);
});

it('names the item that exceeds the allowance, also after a restart', async () => {
  await restartApp(services);

  expect(screen.getByText(/we left out: Envy\./)).toBeOnTheScreen();
});

it('removes the notice when it is dismissed', async () => {
  await pressControl('Got it');

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
