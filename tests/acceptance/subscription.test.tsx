import { screen } from '@testing-library/react-native';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import {
  launchApp,
  navigateTo,
  pressControl,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

const server = new EmulatorServer();

it('a purchase resumes the locked action, and the rules accept its result', async () => {
  const app = await launchApp({ server });
  await navigateTo('SkillLibrary', { module: 'mindfulness' });
  await pressControl(/^Write your own skill/);

  await pressControl(/^Six months/, 'radio');
  await pressControl(/^Subscribe for/);
  await typeText('Name', 'Walk break');
  await pressControl('Save skill');

  await waitForServerRows(app, 'entitlements', [{ plan: 'sixMonth', active: true }]);
  await waitForServerRows(app, 'skills', [{ name: 'Walk break' }]);
});

it('an expiry in the store reaches the phone through the server', async () => {
  const { services } = await launchApp({ server, account: { subscription: 'active' } });

  await services.billing.expireEntitlement();
  await restartApp(services);
  await navigateTo('Subscription');

  expect(await screen.findByText(/^Plan ended on/)).toBeOnTheScreen();
});
