import { createRequestSender } from '../createRequestSender';

function createExpiredSession() {
  const session = { isTokenValid: false };
  const currentUser = { getIdToken: async (forceRefresh) => (session.isTokenValid = forceRefresh) };
  return { session, sendRequest: createRequestSender({ currentUser }) };
}

it.each(['unauthenticated', 'functions/unauthenticated'])(
  'refreshes the token and repeats the request after %s',
  async (code) => {
    const { session, sendRequest } = createExpiredSession();

    const response = sendRequest(() =>
      session.isTokenValid ? Promise.resolve('rows') : Promise.reject({ code }),
    );

    await expect(response).resolves.toBe('rows');
  },
);

it('gives up when the new token is rejected too', async () => {
  const { sendRequest } = createExpiredSession();

  await expect(
    sendRequest(() => Promise.reject({ code: 'unauthenticated' })),
  ).rejects.toMatchObject({ reason: 'unreachable' });
});
