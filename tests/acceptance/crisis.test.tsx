import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BUILT_IN_CRISIS_ITEMS } from '@content/crisis';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import {
  getCurrentRoute,
  launchApp,
  pressControl,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

const server = new EmulatorServer();
const PAYWALL_ROUTE = { name: 'Paywall', params: { feature: 'customCrisisItems' } };

it('check 6: offline, a free user sees the built-in skills, and "Add item" leads to the paywall', async () => {
  const { services } = await launchApp({ server });
  act(() => services.network.setOnline(false));
  await restartApp(services);

  await pressControl('Crisis');

  for (const { title } of BUILT_IN_CRISIS_ITEMS) expect(screen.getByText(title)).toBeOnTheScreen();
  await pressControl('Add item');
  expect(getCurrentRoute()).toMatchObject(PAYWALL_ROUTE);
});

it('texts a crisis line on a first launch, signed out and offline', async () => {
  const { services } = await launchApp({
    server,
    account: null,
    configure({ network, locale }) {
      network.setOnline(false);
      locale.getRegionCode = () => 'GB';
    },
  });
  await pressControl('I need help now');

  await pressControl('Text SHOUT to 85258');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    Platform.select({ ios: 'sms:85258&body=SHOUT', android: 'sms:85258?body=SHOUT' }),
  );
});

it('keeps own items after expiry, and sends a new one to the paywall', async () => {
  await launchApp({ server, account: { subscription: 'expired', hasWriting: true } });

  await pressControl('Crisis');

  expect(screen.getByText('Talk to my sister')).toBeOnTheScreen();
  await pressControl('Add item');
  expect(getCurrentRoute()).toMatchObject(PAYWALL_ROUTE);
});

it('syncs a subscriber’s new item', async () => {
  const app = await launchApp({ server, account: { subscription: 'active' } });
  await pressControl('Crisis');
  await pressControl('Add item');

  await typeText('Title', 'Make mint tea');
  await pressControl('Save');

  await waitForServerRows(app, 'crisisItems', [{ title: 'Make mint tea', contact: null }]);
});

it('syncs a free user’s safety plan', async () => {
  const app = await launchApp({ server });
  await pressControl('Crisis');
  await pressControl(/^My safety plan/);
  await pressControl('Make my plan');
  await pressControl('Add to People I can ask for help');

  await typeText('Who can you tell that it’s hard?', 'My neighbour');
  await typeText('Phone number (optional)', '202 555 0199');
  await pressControl('Save');

  await waitForServerRows(app, 'safetyPlanItems', [
    { step: 'supporters', text: 'My neighbour', contact: '202 555 0199' },
  ]);
});

it('restores a deleted item after the subscription has expired', async () => {
  const app = await launchApp({ server, account: { subscription: 'expired', hasWriting: true } });
  await pressControl('Crisis');
  await pressControl(/^Talk to my sister/);
  await pressControl('Edit item');
  await pressControl('Delete this item');
  await waitForServerRows(app, 'crisisItems', [{ deletedAt: expect.any(Number) }]);

  await pressControl('Recently removed');
  await pressControl('Restore Talk to my sister');

  await waitForServerRows(app, 'crisisItems', [{ deletedAt: null }]);
});
