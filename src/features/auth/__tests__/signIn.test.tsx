import { act, screen } from '@testing-library/react-native';
import { BackendError } from '@/services';
import { createEmulatorToken } from '@dev/backend/createEmulatorToken';
import { launchApp, pressControl, restartApp, typeText } from '@tests/support/launchApp';
import { seedAccount } from '@tests/support/seedAccount';
import { createDeferred } from '@tests/support/waitUntil';

async function submitEmail(email, callables = {}) {
  const app = await launchApp({ account: null });
  Object.assign(app.server.callables, {
    requestSignInCode: jest.fn().mockResolvedValue({ challengeId: 'first' }),
    verifySignInCode: jest.fn().mockRejectedValue(new BackendError('wrongCode')),
    ...callables,
  });
  await pressControl('Continue with email');
  await typeText('Email', email);
  await pressControl('Send code');
  return app;
}

async function submitCodeAndGetChallengeId(server) {
  await typeText('Code', '12345678');
  await screen.findByText(/isn’t right/);
  return server.callables.verifySignInCode.mock.calls[0][0].challengeId;
}

async function requestNewCode(services) {
  services.clock.offsetMs = 60_000;
  await pressControl('Send a new code');
}

it('requests a code for the cleaned address', async () => {
  const { server } = await submitEmail(' Name@Example.test ');

  await screen.findByLabelText('Code');

  expect(server.callables.requestSignInCode).toHaveBeenCalledWith({ email: 'name@example.test' });
});

it('explains an invalid address and keeps it in the field', async () => {
  await submitEmail('name@');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter one email address/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('name@');
});

it('shows a spinner and then Retry when the request is slow', async () => {
  const response = createDeferred();
  await submitEmail('name@example.test', { requestSignInCode: () => response.promise });
  expect(await screen.findByRole('button', { name: 'Send code', busy: true })).toBeOnTheScreen();

  response.resolve(Promise.reject(new BackendError('timeout')));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('signs in as soon as a whole code is pasted', async () => {
  const { server } = await submitEmail('name@example.test');
  const { uid } = await seedAccount(server);
  server.callables.verifySignInCode = jest
    .fn()
    .mockResolvedValue({ customToken: createEmulatorToken(uid) });

  await typeText('Code', '1234 5678');

  expect(await screen.findByRole('heading', { name: /day’s card$/ })).toBeOnTheScreen();
  expect(server.callables.verifySignInCode).toHaveBeenCalledWith({
    email: 'name@example.test',
    code: '12345678',
    challengeId: 'first',
  });
});

it.each([
  ['wrongCode', /isn’t right/],
  ['expiredCode', /has expired/],
  ['tooManyAttempts', /too many tries/],
  ['rateLimited', /Try again in 12 minutes/],
])('explains the %s refusal', async (reason, expectedMessage) => {
  await submitEmail('name@example.test', {
    verifySignInCode: () => Promise.reject(new BackendError(reason, { retryAfterMs: 700_000 })),
  });

  await typeText('Code', '12345678');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('shows a countdown instead of the resend button for the first minute', async () => {
  await submitEmail('name@example.test');

  expect(await screen.findByText(/^Send a new code in/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Send a new code/ })).not.toBeOnTheScreen();
});

it('offers a new code after a minute', async () => {
  const { server, services } = await submitEmail('name@example.test');
  await screen.findByText(/^Send a new code in/);

  services.clock.offsetMs = 60_000;
  await pressControl('Send a new code');

  expect(server.callables.requestSignInCode).toHaveBeenCalledTimes(2);
});

it('checks a code against the newest challenge', async () => {
  const { server, services } = await submitEmail('name@example.test');
  await screen.findByLabelText('Code');
  server.callables.requestSignInCode.mockResolvedValue({ challengeId: 'second' });

  await requestNewCode(services);
  await screen.findByText('A new code is on its way.');

  expect(await submitCodeAndGetChallengeId(server)).toBe('second');
});

it('signs in with the first mail’s code after a resend', async () => {
  const { server, services } = await submitEmail('name@example.test');
  const { uid } = await seedAccount(server);
  await screen.findByLabelText('Code');
  server.callables.requestSignInCode.mockResolvedValue({ challengeId: 'second' });
  server.callables.verifySignInCode = async ({ challengeId }) => {
    if (challengeId === 'second') throw new BackendError('wrongCode');
    return { customToken: createEmulatorToken(uid) };
  };
  await requestNewCode(services);
  await screen.findByText('A new code is on its way.');

  await typeText('Code', '12345678');

  expect(await screen.findByRole('heading', { name: /day’s card$/ })).toBeOnTheScreen();
});

it('checks a code against any challenge after the response to a resend is lost', async () => {
  const { server, services } = await submitEmail('name@example.test');
  await screen.findByLabelText('Code');
  server.callables.requestSignInCode.mockRejectedValue(new BackendError('timeout'));

  await requestNewCode(services);
  await screen.findByRole('alert');

  expect(await submitCodeAndGetChallengeId(server)).toBeNull();
});

it('takes a code that arrived although the response was lost', async () => {
  const { server } = await submitEmail('name@example.test', {
    requestSignInCode: () => Promise.reject(new BackendError('timeout')),
  });

  await pressControl('I already have a code');

  expect(await submitCodeAndGetChallengeId(server)).toBeNull();
});

it('opens Today on an offline launch without waiting for Firebase Auth', async () => {
  const { services } = await launchApp();
  act(() => services.network.setOnline(false));
  services.backend.auth.observeUid = () => () => undefined;

  await restartApp(services);

  expect(screen.getByRole('heading', { name: /day’s card$/ })).toBeOnTheScreen();
});

it('shows the privacy notice before sign-in', async () => {
  await launchApp({ account: null });

  await pressControl('Privacy notice');

  expect(await screen.findByRole('heading', { name: 'What we store' })).toBeOnTheScreen();
});
