import { createPrivateKey } from 'node:crypto';
import { once } from 'node:events';
import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import {
  MINUTE_MS,
  rejectAfterTimeout,
  type NotificationOccurrence,
  type PushToken,
} from '@midpath/core';
import { SignJWT } from 'jose';
import {
  MAX_DELIVERY_DELAY_MS,
  PUSH_TIMEOUT_MS,
  type PushResult,
  type PushSender,
} from './PushSender';

export interface ApnsSettings {
  origin: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The PEM contents of the .p8 key. */
  privateKey: string;
}

/** APNs refuses a provider token that is over 60 minutes old, or renewed within 20. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;
const MAX_COLLAPSE_ID_LENGTH = 64;
const EXPIRED_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

/** Sends through Apple's HTTP/2 provider API, on one shared connection. */
export class ApnsSender implements PushSender {
  private session: ClientHttp2Session | undefined;
  private providerToken: { value: Promise<string>; expiresAt: number } | undefined;

  /** `getSettings` runs per message, because a secret is readable only while a function runs. */
  constructor(
    private readonly getSettings: () => ApnsSettings,
    private readonly timeoutMs = PUSH_TIMEOUT_MS,
  ) {}

  async sendNotification(
    { token }: PushToken,
    { id, content, dueAt }: NotificationOccurrence,
  ): Promise<PushResult> {
    const headers = {
      ':method': 'POST',
      ':path': `/3/device/${token}`,
      authorization: `bearer ${await this.getProviderToken()}`,
      'apns-topic': this.getSettings().bundleId,
      'apns-push-type': 'alert',
      'apns-expiration': Math.floor((dueAt + MAX_DELIVERY_DELAY_MS) / 1000),
      // The collapse id replaces a local notification of the same occurrence.
      'apns-collapse-id': id.slice(-MAX_COLLAPSE_ID_LENGTH),
    };
    // expo-notifications reads a remote notification's data from the `body` key.
    const payload = {
      aps: { alert: { title: content.title, body: content.body }, sound: 'default' },
      body: content.data,
    };

    const { status, body } = await this.sendRequest(headers, payload);
    if (status === 200) return 'sent';
    const { reason } = JSON.parse(body) as { reason: string };
    if (EXPIRED_TOKEN_REASONS.includes(reason)) return 'tokenExpired';
    throw new Error(`APNs responded with status=${status}, reason=${reason}`);
  }

  private async sendRequest(
    headers: OutgoingHttpHeaders,
    payload: object,
  ): Promise<{ status: number; body: string }> {
    const session = this.getSession();
    try {
      const stream = session.request(headers).end(JSON.stringify(payload));
      const [[responseHeaders], body] = await rejectAfterTimeout(
        Promise.all([once(stream, 'response'), text(stream)]),
        this.timeoutMs,
      );
      return { status: responseHeaders[':status'], body };
    } catch (error) {
      // A connection can drop without notice while the function instance is idle.
      session.destroy();
      throw error;
    }
  }

  private getSession(): ClientHttp2Session {
    if (!this.session || this.session.closed || this.session.destroyed) {
      this.session = connect(this.getSettings().origin);
      // A session error also fails each open stream, where sendRequest handles it.
      this.session.on('error', () => undefined).unref();
    }
    return this.session;
  }

  private getProviderToken(): Promise<string> {
    if (!this.providerToken || this.providerToken.expiresAt <= Date.now()) {
      const { teamId, keyId, privateKey } = this.getSettings();
      const value = new SignJWT({})
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuer(teamId)
        .setIssuedAt()
        .sign(createPrivateKey(privateKey));
      this.providerToken = { value, expiresAt: Date.now() + PROVIDER_TOKEN_LIFETIME_MS };
    }
    return this.providerToken.value;
  }
}
