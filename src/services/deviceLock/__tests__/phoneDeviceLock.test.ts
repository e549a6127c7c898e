import { SecurityLevel } from 'expo-local-authentication';
import authentication from 'expo-local-authentication/build/ExpoLocalAuthentication';
import screenCapture from 'expo-screen-capture/build/ExpoScreenCapture';
import { Platform } from 'react-native';
import { phoneDeviceLock } from '../phoneDeviceLock';

// Both libraries run, over jest-expo's mocks of their native modules.
beforeEach(() => {
  jest.clearAllMocks();
  authentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authentication.authenticateAsync.mockResolvedValue({ success: true });
});

it('authenticates on a phone that has a passcode but no biometrics', async () => {
  expect(await phoneDeviceLock.authenticateUser('Unlock')).toBe('authenticated');
});

it('leaves the passcode fallback enabled', async () => {
  await phoneDeviceLock.authenticateUser('Unlock');

  expect(authentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    cancelLabel: 'Cancel',
  });
});

it.each(['user_cancel', 'system_cancel', 'lockout', 'not_available', 'authentication_failed'])(
  'refuses after the native error %s',
  async (error) => {
    authentication.authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await phoneDeviceLock.authenticateUser('Unlock')).toBe('refused');
  },
);

it('is unavailable on a phone without a screen lock', async () => {
  authentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await phoneDeviceLock.authenticateUser('Unlock')).toBe('unavailable');
});

it('sets and clears FLAG_SECURE only on Android', async () => {
  await phoneDeviceLock.setAppSwitcherProtection(true);
  await phoneDeviceLock.setAppSwitcherProtection(false);

  const expectedCallCount = Platform.select({ android: 1, ios: 0 });
  expect(screenCapture.preventScreenCapture).toHaveBeenCalledTimes(expectedCallCount);
  expect(screenCapture.allowScreenCapture).toHaveBeenCalledTimes(expectedCallCount);
});
