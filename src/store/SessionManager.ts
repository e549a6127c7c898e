import {
  Account,
  accountActions,
  getAccountStorage,
  removeDownloadedRows,
  type AccountServices,
} from '@/sync';
import { createAccountStore } from './createAccountStore';
import type { AppStore } from './createAppStore';
import { updateSession, type SessionState } from './sessionSlice';

const STORAGE_KEY = 'session';

type StoredSession = Pick<SessionState, 'uid' | 'lastUid' | 'isLockEnabled'>;

const EMPTY_SESSION: StoredSession = { uid: null, lastUid: null, isLockEnabled: false };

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
      const { uid, ...session } =
        (await encryptedStorage.readValue<StoredSession>(STORAGE_KEY)) ?? EMPTY_SESSION;
      this.store.dispatch(updateSession({ ...session, isLocked: session.isLockEnabled }));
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

  /** The setting is stored with the session, because a reset of the preferences must not unlock the app. */
  async setLockEnabled(isLockEnabled: boolean): Promise<void> {
    await this.persistSession({ isLockEnabled });
    this.store.dispatch(updateSession({ isLockEnabled, isLocked: false }));
  }

  /** Signs out and removes the downloaded rows. Unsynced edits and drafts wait for the account's next sign-in. */
  async signOut(): Promise<void> {
    await this.services.backend.auth.signOut();
    await this.removeLastAccountRows();
    await this.setLockEnabled(false).catch(this.services.crashReporter.reportError);
  }

  /** Removes everything that this phone stores for a signed-out account, unsynced edits included. */
  async eraseAccountData(uid: string): Promise<void> {
    await getAccountStorage(this.services.encryptedStorage, uid).root.eraseScope();
    this.store.dispatch(updateSession({ lastUid: this.store.getState().session.uid }));
    await this.setLockEnabled(false);
  }

  /** Removes values that can never be decrypted, and downloads the affected accounts again. */
  async repairStorage(): Promise<void> {
    const { encryptedStorage } = this.services;
    const keys = await encryptedStorage.listUndecryptableKeys();
    await this.account?.close();
    const uids = keys.flatMap((key) => /^accounts\/([^/]+)\//.exec(key)?.[1] ?? []);
    for (const uid of new Set(uids))
      await removeDownloadedRows(getAccountStorage(encryptedStorage, uid));
    await encryptedStorage.removeValues(keys);
    await this.start();
  }

  /** A lost sign-in keeps the downloaded rows and the app lock. Another account's sign-in removes the rows. */
  private handleAuthChange(uid: string | null): void {
    const { session } = this.store.getState();
    if (uid === session.uid) return;
    this.closeAccount();
    if (uid !== null && uid !== session.lastUid) void this.removeLastAccountRows();
    this.switchAccount(uid);
    this.persistSession().catch(this.services.crashReporter.reportError);
  }

  private persistSession(changes: Partial<StoredSession> = {}): Promise<void> {
    const { uid, lastUid, isLockEnabled } = this.store.getState().session;
    return this.services.encryptedStorage.writeValue(STORAGE_KEY, {
      uid,
      lastUid,
      isLockEnabled,
      ...changes,
    });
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
