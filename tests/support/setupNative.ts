import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// FlashList renders nothing until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});

const { nodeGlobals } = globalThis;

/** A kept-alive socket that the emulator has closed fails with "other side closed". */
async function fetchWithoutKeepAlive(url, options = {}) {
  const headers = new nodeGlobals.Headers(options.headers);
  headers.set('connection', 'close');
  const response = await nodeGlobals.fetch(url, { ...options, headers });
  // Node's own json() returns arrays of another realm, which Firestore refuses to write back.
  return Object.assign(response, { json: async () => JSON.parse(await response.text()) });
}

for (const [name, value] of Object.entries({ ...nodeGlobals, fetch: fetchWithoutKeepAlive })) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

configure({ asyncUtilTimeout: 30_000 });

// The app syncs in the background as it does on a phone, so updates outside act() are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
