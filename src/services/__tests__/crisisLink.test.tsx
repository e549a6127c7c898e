import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Linking, Platform } from 'react-native';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressControl,
  restartApp,
} from '@tests/support/launchApp';
import { lockApp } from '@tests/support/phoneStates';
import { createPhoneDeviceServices } from '../device/createPhoneDeviceServices';

const CRISIS_URL = 'midpath://crisis';
const OWN_ITEM_TITLE = 'Talk to my sister';

// React Native's Linking.js delivers the native `url` event to every listener.
beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockImplementation((eventName, listener) =>
    DeviceEventEmitter.addListener(eventName, listener),
  );
});

async function launchWithPhoneLinks() {
  const { services } = await launchApp({
    account: { hasWriting: true },
    configure: (phone) => void (phone.links = createPhoneDeviceServices().links),
  });
  return services;
}

async function launchAndLock() {
  const services = await launchWithPhoneLinks();
  await lockApp(services);
  return services;
}

function setLifecycleState({ lifecycle }, state) {
  return act(async () => lifecycle.setState(state));
}

async function openLink(services, url = CRISIS_URL) {
  await act(async () => DeviceEventEmitter.emit('url', { url }));
  await setLifecycleState(services, 'active');
}

function findCrisisLineButton() {
  return screen.findByRole('button', { name: 'Call 988' });
}

function findLockHeading() {
  return screen.findByRole('heading', { name: 'Midpath is locked' });
}

it('opens Crisis in an unlocked app', async () => {
  await openLink(await launchWithPhoneLinks());

  expect(getCurrentRoute().name).toBe('Crisis');
});

describe('in a locked app', () => {
  it('opens Crisis, without anything personal', async () => {
    await openLink(await launchAndLock());

    expect(await findCrisisLineButton()).toBeOnTheScreen();
    expect(screen.queryByText(OWN_ITEM_TITLE)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Call my therapist' })).toBeNull();
  });

  it('shows no unlock prompt over Crisis', async () => {
    const services = await launchAndLock();
    const authenticateUser = jest.spyOn(services.deviceLock, 'authenticateUser');

    await openLink(services);

    expect(authenticateUser).not.toHaveBeenCalled();
  });

  it('opens Crisis from a cold start', async () => {
    const services = await launchAndLock();
    Linking.getInitialURL.mockResolvedValue(CRISIS_URL);

    await restartApp(services);

    expect(await findCrisisLineButton()).toBeOnTheScreen();
  });

  it('ignores any other link', async () => {
    await openLink(await launchAndLock(), 'midpath://crisis-items');

    expect(await findLockHeading()).toBeOnTheScreen();
  });

  it('does not open Crisis again at the next lock', async () => {
    const services = await launchAndLock();
    await openLink(services);
    services.deviceLock.result = 'authenticated';
    await pressControl('Unlock');

    await setLifecycleState(services, 'background');

    expect(await findLockHeading()).toBeOnTheScreen();
  });

  it('stays on Crisis after Unlock, and then shows the user’s own items', async () => {
    const services = await launchAndLock();
    await setLifecycleState(services, 'active');
    await pressControl('I need help now');
    services.deviceLock.result = 'authenticated';

    await pressControl('Unlock');

    expect(await screen.findByText(OWN_ITEM_TITLE)).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the back key', () => {
    function pressBackKey() {
      return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    }

    it('leads from locked Crisis to the lock screen', async () => {
      await openLink(await launchAndLock());

      await pressBackKey();

      expect(await findLockHeading()).toBeOnTheScreen();
    });

    it('leaves the app from the lock screen, and keeps the screen under it', async () => {
      await setLifecycleState(await launchAndLock(), 'active');
      const exitApp = jest.spyOn(BackHandler, 'exitApp');

      await pressBackKey();

      expect(exitApp).toHaveBeenCalledTimes(1);
      expect(getCurrentRoute().name).toBe('Settings');
    });

    it('goes back one step of a guide', async () => {
      await launchWithPhoneLinks();
      await navigateTo('CrisisGuide', { guideId: 'grounding' });
      await pressControl('Next');

      await pressBackKey();

      expect(screen.getByRole('heading', { name: 'Find 5 things you can see' })).toBeOnTheScreen();
    });

    it('closes a guide’s crisis line sheet, and keeps the step', async () => {
      await launchWithPhoneLinks();
      await navigateTo('CrisisGuide', { guideId: 'grounding' });
      await pressControl('Next');
      await pressControl('Talk to someone now');

      await pressBackKey();

      await waitFor(() => expect(screen.queryByRole('button', { name: 'Call 988' })).toBeNull());
      expect(screen.getByRole('heading', { name: 'Touch 4 things near you' })).toBeOnTheScreen();
    });
  });
}
