import type { AccountState, AccountStore } from '@/sync';
import type { AppStore } from './createAppStore';

/** After `detachStore`, an account's unfinished work can neither read nor change the next account's state. */
export function createAccountStore(store: AppStore): {
  accountStore: AccountStore;
  detachStore: () => void;
} {
  let detachedState: AccountState | null = null;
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
