import { createHmac } from 'node:crypto';
import type { ClientNetwork } from '../shared/getClientNetwork';
import type { Mailer } from '../shared/Mailer';
import type { Secrets, ServerContext } from '../shared/ServerContext';

export interface SignInDependencies {
  mailer: Mailer;
  getHmacKey: () => string;
  secrets: Secrets;
}

export type SignInContext = ServerContext & SignInDependencies;

/** A code works only for the action that its mail named. */
export type CodeAction = 'signIn' | 'deleteAccount';

export interface CodeRequest {
  action: CodeAction;
  email: string;
  network: ClientNetwork;
}

export function computeHmac(
  context: SignInDependencies,
  purpose: 'email' | 'recipient' | 'code' | 'subnet' | 'limit',
  value: string,
): string {
  return createHmac('sha256', context.getHmacKey()).update(`${purpose}:${value}`).digest('hex');
}
