import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import http2 from 'node:http2';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { ApnsSender } from '../ApnsSender';
import { createFcmSender } from '../createFcmSender';

const PUSH_TOKEN = { token: 'abc123' };
const OCCURRENCE = {
  id: 'evening_2026-03-07',
  dueAt: Date.parse('2026-03-07T20:00Z'),
  content: { title: 'Midpath', body: 'Say "hello" ☀', data: { type: 'custom' } },
};
const SHORT_TIMEOUT_MS = 50;
const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let stopServer;
afterEach(() => stopServer());

/** Starts a loopback server that gives every request `reply`, or no response if `reply` is null. */
async function startServer(protocol, reply) {
  const requests = [];
  const sockets = [];
  const server = protocol.createServer(async (request, response) => {
    if (!reply) return;
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    response.writeHead(reply.status).end(JSON.stringify(reply.body));
  });
  server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  stopServer = () => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  };
  return { requests, origin: `http://127.0.0.1:${server.address().port}` };
}

describe('APNs', () => {
  async function startApns(reply, timeoutMs) {
    const { requests, origin } = await startServer(http2, reply);
    const settings = {
      origin,
      bundleId: 'app.midpath',
      teamId: 'TEAM',
      keyId: 'KEY',
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    };
    const sender = new ApnsSender(() => settings, timeoutMs);
    return { requests, sendNotification: () => sender.sendNotification(PUSH_TOKEN, OCCURRENCE) };
  }

  it('posts an alert to the device’s path', async () => {
    const { requests, sendNotification } = await startApns({ status: 200 });

    expect(await sendNotification()).toBe('sent');
    expect(requests).toMatchObject([
      {
        url: '/3/device/abc123',
        headers: {
          'apns-topic': 'app.midpath',
          'apns-push-type': 'alert',
          'apns-collapse-id': OCCURRENCE.id,
        },
        body: {
          aps: { alert: { title: 'Midpath', body: 'Say "hello" ☀' } },
          body: { type: 'custom' },
        },
      },
    ]);
  });

  it('signs one ES256 provider token and reuses it', async () => {
    const { requests, sendNotification } = await startApns({ status: 200 });

    await Promise.all([sendNotification(), sendNotification()]);

    const [firstToken, secondToken] = requests.map(
      ({ headers }) => headers.authorization.split(' ')[1],
    );
    expect(secondToken).toBe(firstToken);
    expect(await jwtVerify(firstToken, publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM' },
    });
  });

  it('reports an unregistered token as expired', async () => {
    const { sendNotification } = await startApns({ status: 410, body: { reason: 'Unregistered' } });

    expect(await sendNotification()).toBe('tokenExpired');
  });

  it('rejects when the provider’s own key is refused', async () => {
    const { sendNotification } = await startApns({
      status: 403,
      body: { reason: 'InvalidProviderToken' },
    });

    await expect(sendNotification()).rejects.toThrow('reason=InvalidProviderToken');
  });

  it('rejects when no response arrives', async () => {
    const { sendNotification } = await startApns(null, SHORT_TIMEOUT_MS);

    await expect(sendNotification()).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});

describe('FCM', () => {
  async function startFcm(reply, timeoutMs) {
    const { requests, origin } = await startServer(http, reply);
    const sender = createFcmSender(
      async () => ({ origin, projectId: 'demo', accessToken: 'access' }),
      timeoutMs,
    );
    return { requests, sendNotification: () => sender.sendNotification(PUSH_TOKEN, OCCURRENCE) };
  }

  function buildErrorReply(status, errorCode) {
    const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
    return { status, body: { error: { code: status, details } } };
  }

  it('posts a notification on the reminders channel', async () => {
    const { requests, sendNotification } = await startFcm({
      status: 200,
      body: { name: 'projects/demo/messages/1' },
    });

    expect(await sendNotification()).toBe('sent');
    expect(requests).toMatchObject([
      { url: '/v1/projects/demo/messages:send', headers: { authorization: 'Bearer access' } },
    ]);
    expect(requests[0].body.message).toMatchObject({
      token: 'abc123',
      notification: { title: 'Midpath', body: 'Say "hello" ☀' },
      data: { type: 'custom' },
      android: { notification: { channel_id: 'reminders', tag: OCCURRENCE.id } },
    });
  });

  it('reports an unregistered token as expired', async () => {
    const { sendNotification } = await startFcm(buildErrorReply(404, 'UNREGISTERED'));

    expect(await sendNotification()).toBe('tokenExpired');
  });

  it('rejects during an outage', async () => {
    const { sendNotification } = await startFcm(buildErrorReply(503, 'UNAVAILABLE'));

    await expect(sendNotification()).rejects.toThrow('errorCode=UNAVAILABLE');
  });

  it('rejects when no response arrives', async () => {
    const { sendNotification } = await startFcm(null, SHORT_TIMEOUT_MS);

    await expect(sendNotification()).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
