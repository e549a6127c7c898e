import type { Transaction } from 'firebase-admin/firestore';
import type { Mailer } from '../shared/Mailer';
import type { ServerContext } from '../shared/ServerContext';
import type { ProviderDirectory } from './ProviderDirectory';

export interface SharingDependencies {
  mailer: Mailer;
  providerDirectory: ProviderDirectory;
  /** Where a provider enters a client's invite code. */
  getPortalUrl: () => string;
}

export type SharingContext = ServerContext & SharingDependencies;

export interface TransactionContext extends ServerContext {
  transaction: Transaction;
}

export function runWriteTransaction<Result>(
  server: ServerContext,
  action: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return server.database.runTransaction((transaction) => action({ ...server, transaction }));
}

/** Reads one consistent snapshot, and takes no lock that would delay the client's own writes. */
export function runReadTransaction<Result>(
  server: ServerContext,
  action: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return server.database.runTransaction((transaction) => action({ ...server, transaction }), {
    readOnly: true,
  });
}
