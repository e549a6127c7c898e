import { createContext, useContext } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Account } from '@/sync';
import type { AppStore, RootState } from './createAppStore';
import type { SessionManager } from './SessionManager';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppStore = useStore.withTypes<AppStore>();

export const SessionContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = useContext(SessionContext);
  if (!sessionManager) throw new Error('useSessionManager requires a SessionContext provider');
  return sessionManager;
}

/** Returns the open account, or null when signed out. For screens that also open signed out. */
export function useOptionalAccount(): Account | null {
  const sessionManager = useSessionManager();
  // Every change of account dispatches an action, which runs this selector again.
  return useAppSelector(() => sessionManager.account);
}

export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) throw new Error('useAccount requires a signed-in session');
  return account;
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.account.isOnline);
}
