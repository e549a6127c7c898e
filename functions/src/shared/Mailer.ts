import { logger } from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';
import { createCallableError } from './callables';
import type { Secrets } from './ServerContext';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** A function that sends mail must declare these. */
  secrets: Secrets;
  sendMail(message: Mail): Promise<void>;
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

/** Sends `mail` on behalf of a callable, and rejects with the reason `mailFailed` if it is not accepted. */
export async function sendCallableMail(mailer: Mailer, mail: Mail): Promise<void> {
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    // An SMTP error message can quote the recipient, so only its code is logged.
    logger.error('sendMail failed', { code: (error as NodeJS.ErrnoException).code });
    throw createCallableError('unavailable', 'the SMTP server did not accept the message', {
      reason: 'mailFailed',
    });
  }
}
