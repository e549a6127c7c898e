const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's networking globals, which Expo's setup replaces with mocks, so that tests reach the emulators. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, Headers, Request, Response, AbortController, AbortSignal };
  }
};
