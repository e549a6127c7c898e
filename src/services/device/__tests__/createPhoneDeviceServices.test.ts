import NetInfo from '@react-native-community/netinfo';
import { getCalendars, getLocales } from 'expo-localization';
import { createPhoneDeviceServices } from '../createPhoneDeviceServices';

it('uses the system’s time zone', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Pacific/Auckland' }]);

  expect(createPhoneDeviceServices().clock.getTimeZone()).toBe('Pacific/Auckland');
});

it('uses the engine’s time zone when it does not know the system’s', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Unknown/Zone' }]);

  expect(createPhoneDeviceServices().clock.getTimeZone()).toBe(
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
});

it('reports the connection only when it changes', () => {
  const listener = jest.fn();
  createPhoneDeviceServices().network.observeOnline(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  for (const isConnected of [true, true, false]) emitState({ isConnected });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it.each([
  ['GB', 'en-GB'],
  ['419', 'en-419'],
  ['GLOBAL_1', 'en'],
  [null, 'en'],
])('builds the language tag from the region setting %s', (regionCode, expectedTag) => {
  getLocales.mockReturnValueOnce([{ languageTag: 'en-US', languageCode: 'en', regionCode }]);

  expect(createPhoneDeviceServices().locale.getLanguageTag()).toBe(expectedTag);
});

it('numbers the first weekday from 0 for Sunday', () => {
  getCalendars.mockReturnValueOnce([{ firstWeekday: 2 }]);

  expect(createPhoneDeviceServices().locale.getFirstWeekday()).toBe(1);
});
