import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import * as Sentry from '@sentry/react-native';
import { waitUntil } from '@tests/support/waitUntil';
import { startSentry } from '../startSentry';

const PERSONAL_VALUES = ['Self-harm urge', 'a private note', 'person@example.test', '7f3c9a52-uid'];

let server;
let envelopes;

async function startLoopbackDsn() {
  envelopes = [];
  server = createServer(async (request, response) => {
    envelopes.push(await readText(request));
    response.end('{}');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://key@127.0.0.1:${server.address().port}/1`;
}

beforeAll(() => {
  // In development mode the SDK asks Metro to symbolicate each stack trace.
  globalThis.__DEV__ = false;
  ErrorUtils.setGlobalHandler(() => undefined);
});

afterEach(async () => {
  await Sentry.close();
  server?.close();
});

it('starts nothing without a DSN', () => {
  startSentry(undefined).reportError(new Error('ignored'));

  expect(Sentry.getClient()).toBeUndefined();
});

it('sends an unhandled error without any label, note, email or uid', async () => {
  const [label, note, email, uid] = PERSONAL_VALUES;
  startSentry(await startLoopbackDsn());
  Sentry.setUser({ id: uid, email });
  Sentry.addBreadcrumb({ message: `Touched ${label}` });
  Sentry.setExtra('note', note);

  ErrorUtils.getGlobalHandler()(
    new TypeError(`users/${uid} has "${note}"`, { cause: new Error(email) }),
    true,
  );

  await waitUntil(() => expect(envelopes.join()).toContain('"type":"TypeError"'));
  expect(envelopes.join()).toContain('"lineno"');
  expect(PERSONAL_VALUES.filter((value) => envelopes.join().includes(value))).toEqual([]);
});

it('carries on when Sentry is unreachable', async () => {
  const dsn = await startLoopbackDsn();
  await once(server.close(), 'close');

  startSentry(dsn).reportError(new Error('lost'));

  await expect(Sentry.flush()).resolves.toBe(true);
});
