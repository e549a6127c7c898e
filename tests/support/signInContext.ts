import { createIsolatedContext } from './serverContext';

/** Returns a `SignInContext` on an empty project. Its clock is `context.now`, and its mailer records each mail. */
export function createSignInContext() {
  const context = {
    ...createIsolatedContext(),
    now: Date.now(),
    getNow: () => context.now,
    getHmacKey: () => 'test-key',
    secrets: [],
    mailer: { secrets: [], sendMail: jest.fn() },
  };
  return context;
}

export function getLastMailedCode({ mailer }) {
  return mailer.sendMail.mock.lastCall[0].text.match(/\d{8}/)[0];
}
