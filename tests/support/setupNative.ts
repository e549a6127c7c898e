import './nativeModuleMocks';
import { configure } from '@testing-library/react-native';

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
