import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { AppState, Share, type AppStateStatus } from 'react-native';
import { createTimeZoneReader } from './createTimeZoneReader';
import type { DeviceServices, LifecycleState } from './DeviceServices';
import { phoneLocale } from './phoneLocale';
import { keepScreenAwake } from './keepScreenAwake';
import { phoneScreenReader } from './phoneScreenReader';
import { PhoneTimePicker } from './PhoneTimePicker';

const HAPTIC_FEEDBACK = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  soft: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
};

function convertAppState(state: AppStateStatus): LifecycleState {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export function createPhoneDeviceServices(): DeviceServices {
  // By default NetInfo polls a Google address. Sync finds out for itself whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    clock: {
      getNow: () => Date.now(),
      getTimeZone: createTimeZoneReader(),
    },
    network: {
      observeOnline(listener) {
        let wasOnline: boolean | undefined;
        // NetInfo also reports changes of signal strength.
        return NetInfo.addEventListener(({ isConnected }) => {
          const isOnline = isConnected !== false;
          if (isOnline !== wasOnline) listener(isOnline);
          wasOnline = isOnline;
        });
      },
    },
    lifecycle: {
      getState: () => convertAppState(AppState.currentState),
      observeState(listener) {
        const subscription = AppState.addEventListener('change', (state) =>
          listener(convertAppState(state)),
        );
        return () => subscription.remove();
      },
    },
    haptics: {
      // A phone without a vibration motor rejects, and there is nothing to do about that.
      playFeedback: (kind) => void HAPTIC_FEEDBACK[kind]().catch(() => undefined),
    },
    links: {
      async openUrl(url) {
        await Linking.openURL(url);
      },
      openSystemSettings: () => Linking.openSettings(),
      async shareText(message) {
        await Share.share({ message });
      },
      observeIncomingUrls(listener) {
        void Linking.getInitialURL().then((url) => url && listener(url));
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
      },
    },
    locale: phoneLocale,
    screenReader: phoneScreenReader,
    appVersion: Constants.expoConfig?.version ?? '',
    keepScreenAwake,
    createId: randomUUID,
    TimePicker: PhoneTimePicker,
  };
}
