import { requireNativeModule } from 'expo';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceLock } from './DeviceLock';

/** Implemented in `modules/boot-clock`. */
type BootClock = Pick<DeviceLock, 'getTimeSinceBootMs'>;

export const phoneDeviceLock: DeviceLock = {
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    return (await authenticateAsync({ promptMessage })).success ? 'authenticated' : 'refused';
  },

  // Android takes its snapshot before JavaScript can draw a cover, so it needs FLAG_SECURE.
  async setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'android')
      await (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },

  getTimeSinceBootMs: () => requireNativeModule<BootClock>('BootClock').getTimeSinceBootMs(),
};
