import { createTransport } from 'nodemailer';
import type { Secrets } from './ServerContext';

export interface Mailer {
  /** A function that sends mail must declare these. */
  secrets: Secrets;
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

/** `getSettings` runs per message, because a secret is readable only while a function runs. */
export function createSmtpMailer(
  getSettings: () => { url: string; from: string },
  secrets: Secrets = [],
): Mailer {
  return {
    secrets,
    async sendMail(message) {
      const { url, from } = getSettings();
      const smtpUrl = new URL(url);
      for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
        smtpUrl.searchParams.set(option, String(SMTP_TIMEOUT_MS));
      }
      await createTransport(smtpUrl.href).sendMail({ from, ...message });
    },
  };
}
