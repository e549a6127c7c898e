import { useEffect } from 'react';
import { useAccount, useDrafts, useIsOnline } from '@/store';
import {
  CHANGE_DRAFT_SCOPE,
  confirmChanges,
  listStoredChanges,
  storeChange,
  type UnconfirmedChange,
} from './unconfirmedChanges';

const RETRY_INTERVAL_MS = 10_000;

/** Pulls the grants until the outcome of every stored change is known. */
export function GrantConfirmation(): null {
  const account = useAccount();
  const isOnline = useIsOnline();
  const { values } = useDrafts<UnconfirmedChange>(CHANGE_DRAFT_SCOPE);
  const needsPull = isOnline && [...values.values()].some(({ isSending }) => !isSending);

  // A change that is marked as sending at launch was interrupted when the app ended.
  useEffect(() => {
    for (const change of listStoredChanges(account))
      void storeChange(account, { ...change, isSending: false });
  }, [account]);

  useEffect(() => {
    if (!needsPull) return;
    void confirmChanges(account);
    const timer = setInterval(() => void confirmChanges(account), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [account, needsPull]);
  return null;
}
