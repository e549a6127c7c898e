import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import express from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, type Ports } from '../ports';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** Accepts mail over SMTP, and shows it newest first at `/` as text and at `/messages` as JSON. */
export async function startMailServer(
  ports: Ports,
  onMail?: (mail: ReceivedMail) => void,
): Promise<void> {
  const mails: ReceivedMail[] = [];

  async function receiveMail(stream: NodeJS.ReadableStream, to: string): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    mails.unshift({ to, subject, text });
    onMail?.({ to, subject, text });
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, { envelope }, callback) {
      receiveMail(stream, envelope.rcptTo.map(({ address }) => address).join(', ')).then(
        () => callback(),
        callback,
      );
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));

  const inbox = express();
  inbox.get('/messages', (_request, response) => response.json(mails));
  inbox.get('/', (_request, response) => {
    const sections = mails.map(
      ({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`,
    );
    response
      .type('text')
      .set('Refresh', '3')
      .send(sections.join('\n----------\n\n') || 'No mail yet.');
  });

  await Promise.all([
    once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening'),
    once(inbox.listen(ports.inbox, LOOPBACK_HOST), 'listening'),
  ]);
}
