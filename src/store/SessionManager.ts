import {
  Account,
  accountActions,
  getAccountStorage,
  removeDownloadedRows,
  type AccountServices,
  type AccountStore,
} from '@/sync';
import type { AppStore } from './createAppStore';
import { updateSession } from './sessionSlice';

const STORAGE_KEY = 'session';

interface StoredSession {
  uid: string | null;
  isLockEnabled: boolean;
}

/** Opens and closes the `Account` as the signed-in user changes. */
export class SessionManager {
  private current: { account: Account; detachStore: () => void } | null = null;
  /** Settles when the last account that signed out has no downloaded rows left. */
  private signOutCleanup = Promise.resolve();
  private unsubscribeFromAuth: (() => void) | undefined;

  constructor(
    private readonly services: AccountServices,
    private readonly store: AppStore,
  ) {}

  get account(): Account | null {
    return this.current?.account ?? null;
  }

  /**
   * Opens the last account without waiting for Firebase Auth, which tries the network before it
   * reports a user. Auth's answer follows, and closes the account if the sign-in was lost.
   */
  async start(): Promise<void> {
    const { encryptedStorage, backend, crashReporter } = this.services;
    try {
      const stored = await encryptedStorage.readValue<StoredSession>(STORAGE_KEY);
      const isLockEnabled = stored?.isLockEnabled ?? false;
      this.store.dispatch(updateSession({ isLockEnabled, isLocked: isLockEnabled }));
      this.switchAccount(stored?.uid ?? null);
    } catch (error) {
      crashReporter.reportError(error);
      this.store.dispatch(updateSession({ status: 'failed' }));
      return;
    }
    this.unsubscribeFromAuth?.();
    this.unsubscribeFromAuth = backend.auth.observeUid((uid) => {
      if (uid === this.store.getState().session.uid) return;
      this.startSignOutCleanup();
      this.switchAccount(uid);
      // The lock outlives a lost sign-in, because the copy of the crisis content does.
      this.persistSession(this.store.getState().session.isLockEnabled).catch(
        crashReporter.reportError,
      );
    });
  }

  stop(): void {
    this.unsubscribeFromAuth?.();
    this.closeAccount();
  }

  /** The setting is stored with the session, because a reset of the preferences must not unlock the app. */
  async setLockEnabled(isLockEnabled: boolean): Promise<void> {
    await this.persistSession(isLockEnabled);
    this.store.dispatch(updateSession({ isLockEnabled, isLocked: false }));
  }

  async signOut(): Promise<void> {
    await this.services.backend.auth.signOut();
    await this.signOutCleanup;
    await this.setLockEnabled(false);
  }

  /** Removes everything that this phone stores for a signed-out account, unsynced edits included. */
  async eraseAccountData(uid: string): Promise<void> {
    await this.signOutCleanup;
    await getAccountStorage(this.services.encryptedStorage, uid).root.eraseScope();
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

  private persistSession(isLockEnabled: boolean): Promise<void> {
    const session: StoredSession = { uid: this.store.getState().session.uid, isLockEnabled };
    return this.services.encryptedStorage.writeValue(STORAGE_KEY, session);
  }

  private switchAccount(uid: string | null): void {
    this.closeAccount();
    this.store.dispatch(accountActions.resetAccount());
    if (uid !== null) {
      const { accountStore, detachStore } = createAccountStore(this.store);
      this.current = { account: new Account(uid, this.services, accountStore), detachStore };
    }
    const status = uid === null ? 'signedOut' : 'signedIn';
    this.store.dispatch(updateSession({ status, uid }));
    const { account } = this;
    void this.signOutCleanup.then(() => account?.open());
  }

  /** Removes the open account's downloaded rows. Its unsynced edits and drafts wait for its next sign-in. */
  private startSignOutCleanup(): void {
    const { account } = this;
    if (!account) return;
    this.signOutCleanup = Promise.all([this.signOutCleanup, account.close()])
      .then(() => removeDownloadedRows(account.storage))
      .catch(this.services.crashReporter.reportError);
  }

  private closeAccount(): void {
    this.current?.detachStore();
    void this.account?.close();
    this.current = null;
  }
}

/** After `detachStore`, an account's unfinished work can neither read nor change the next account's state. */
function createAccountStore(store: AppStore): {
  accountStore: AccountStore;
  detachStore: () => void;
} {
  let detachedState: ReturnType<AccountStore['getState']> | null = null;
  return {
    accountStore: {
      getState: () => detachedState ?? store.getState().account,
      dispatch(action) {
        if (!detachedState) store.dispatch(action);
      },
    },
    detachStore() {
      detachedState = store.getState().account;
    },
  };
}
