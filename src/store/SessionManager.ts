import {
  Account,
  accountActions,
  getAccountStorage,
  removeDamagedValues,
  removeDownloadedRows,
  type AccountServices,
} from '@/sync';
import { createAccountStore } from './createAccountStore';
import type { AppStore } from './createAppStore';
import { selectLockDelayMs, updateSession } from './sessionSlice';
import { readSession, writeSession, type StoredSession } from './storedSession';

/** Opens and closes the `Account` as the signed-in user changes. */
export class SessionManager {
  private current: { account: Account; detachStore: () => void } | null = null;
  /** Settles when earlier accounts have closed and their requested cleanup is done. */
  private cleanup: Promise<unknown> = Promise.resolve();
  private unsubscribeFromAuth: (() => void) | undefined;

  constructor(
    private readonly services: AccountServices,
    private readonly store: AppStore,
  ) {}

  get account(): Account | null {
    return this.current?.account ?? null;
  }

  /**
   * Opens the stored account without waiting for Firebase Auth, which tries the network before it
   * reports a user. Auth's answer follows, and closes the account if the sign-in was lost.
   */
  async start(): Promise<void> {
    const { encryptedStorage, backend, crashReporter } = this.services;
    try {
      const { uid, ...session } = await readSession(encryptedStorage);
      const isLocked = selectLockDelayMs({ session }) !== null;
      this.store.dispatch(updateSession({ ...session, isLocked }));
      this.switchAccount(uid);
    } catch (error) {
      crashReporter.reportError(error);
      this.store.dispatch(updateSession({ status: 'failed' }));
      return;
    }
    this.unsubscribeFromAuth?.();
    this.unsubscribeFromAuth = backend.auth.observeUid((uid) => this.handleAuthChange(uid));
  }

  stop(): void {
    this.unsubscribeFromAuth?.();
    this.closeAccount();
  }

  /** Sets the app lock of the account `uid` on this phone. A null `delayMs` turns it off. */
  async setLockDelay(uid: string, delayMs: number | null): Promise<void> {
    const lockDelaysMsByUid = { ...this.store.getState().session.lockDelaysMsByUid };
    if (delayMs === null) delete lockDelaysMsByUid[uid];
    else lockDelaysMsByUid[uid] = delayMs;
    await this.persistSession({ lockDelaysMsByUid });
    this.store.dispatch(updateSession({ lockDelaysMsByUid }));
    if (selectLockDelayMs(this.store.getState()) === null)
      this.store.dispatch(updateSession({ isLocked: false }));
  }

  /** Signs out and removes the downloaded rows. Unsynced edits and drafts wait for the account's next sign-in. */
  async signOut(): Promise<void> {
    await this.services.backend.auth.signOut();
    await this.removeLastAccountRows();
  }

  /** Removes everything that this phone stores for a signed-out account, unsynced edits included. */
  async eraseAccountData(uid: string): Promise<void> {
    await getAccountStorage(this.services.encryptedStorage, uid).root.eraseScope();
    this.store.dispatch(updateSession({ lastUid: this.store.getState().session.uid }));
    await this.setLockDelay(uid, null);
  }

  /** Removes the values that can never be read, and opens the rest. */
  async repairStorage(): Promise<void> {
    await this.account?.close();
    await removeDamagedValues(this.services.encryptedStorage);
    await this.start();
  }

  /** A lost sign-in keeps the downloaded rows. Another account's sign-in removes them. */
  private handleAuthChange(uid: string | null): void {
    const { session } = this.store.getState();
    if (uid === session.uid) return;
    this.closeAccount();
    if (uid !== null && uid !== session.lastUid) void this.removeLastAccountRows();
    this.switchAccount(uid);
    this.persistSession().catch(this.services.crashReporter.reportError);
  }

  private persistSession(changes: Partial<StoredSession> = {}): Promise<void> {
    const { session } = this.store.getState();
    return writeSession(this.services.encryptedStorage, { ...session, ...changes });
  }

  private switchAccount(uid: string | null): void {
    this.closeAccount();
    this.store.dispatch(accountActions.resetAccount());
    if (uid === null) {
      this.store.dispatch(updateSession({ status: 'signedOut', uid }));
      return;
    }
    const { accountStore, detachStore } = createAccountStore(this.store);
    const account = new Account(uid, this.services, accountStore);
    this.current = { account, detachStore };
    this.store.dispatch(updateSession({ status: 'signedIn', uid, lastUid: uid }));
    void this.cleanup.then(() => account.open());
  }

  private closeAccount(): void {
    this.current?.detachStore();
    this.cleanup = Promise.all([this.cleanup, this.account?.close()]);
    this.current = null;
  }

  private removeLastAccountRows(): Promise<unknown> {
    const { encryptedStorage, crashReporter } = this.services;
    const { lastUid } = this.store.getState().session;
    if (lastUid !== null) {
      const storage = getAccountStorage(encryptedStorage, lastUid);
      this.cleanup = this.cleanup
        .then(() => removeDownloadedRows(storage))
        .catch(crashReporter.reportError);
    }
    return this.cleanup;
  }
}
