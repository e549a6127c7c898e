import { createHmac } from 'node:crypto';
import type { Mailer } from '../shared/Mailer';
import type { Secrets, ServerContext } from '../shared/ServerContext';

export interface SignInDependencies {
  mailer: Mailer;
  getHmacKey: () => string;
  secrets: Secrets;
}

export type SignInContext = ServerContext & SignInDependencies;

export function computeHmac(
  context: SignInDependencies,
  purpose: 'email' | 'code' | 'ip',
  value: string,
): string {
  return createHmac('sha256', context.getHmacKey()).update(`${purpose}:${value}`).digest('hex');
}
