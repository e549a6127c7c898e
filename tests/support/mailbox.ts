import { randomUUID } from 'node:crypto';
import { getLocalAddress } from '@dev/ports';
import { waitUntil } from './waitUntil';

export function createEmailAddress() {
  return `${randomUUID()}@example.test`;
}

/** Returns the mail sent to `address`, newest first. */
export async function listMail(address) {
  const { host, ports } = getLocalAddress();
  const messages = await (await fetch(`http://${host}:${ports.inbox}/messages`)).json();
  return messages.filter(({ to }) => to === address);
}

export function readSignInCode(address) {
  return waitUntil(async () => (await listMail(address))[0].text.match(/\d{8}/)[0]);
}
