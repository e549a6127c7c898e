import { useCallback, useRef, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '@/services';
import type { DraftRecord } from '@/sync';
import { useAccount } from './hooks';
import type { Load } from './Load';

export interface Draft<Value> extends Load {
  status: 'failed' | 'ready';
  value: Value | undefined;
  /** True if `value` is only in memory, because it is too long or storage failed. */
  isUnsaved: boolean;
  /** Replaces the value, or removes it if undefined. Resolves with false if it is only in memory. */
  setValue: (value: Value | undefined) => Promise<boolean>;
}

function useDraftRetry(): () => void {
  const { drafts } = useAccount();
  const { crashReporter } = useServices();
  return () => void drafts.loadDrafts().catch(crashReporter.reportError);
}

/** Observes one draft of the account's `DraftStore`. */
export function useDraft<Value>(key: string): Draft<Value> {
  const { drafts } = useAccount();
  const record = useSyncExternalStore(drafts.subscribe, () => drafts.getState().get(key));
  return {
    status: record?.status === 'unreadable' ? 'failed' : 'ready',
    value: record?.value as Value | undefined,
    isUnsaved: record?.status === 'unsaved',
    setValue: useCallback((value) => drafts.setDraft(key, value), [drafts, key]),
    retry: useDraftRetry(),
  };
}

/** Observes the drafts whose keys start with `scope/`. With `failed`, at least one more is unreadable. */
export function useDrafts<Value>(scope: string): Load & { values: Map<string, Value> } {
  const { drafts } = useAccount();
  const cache = useRef<DraftRecord[]>([]);
  const records = useSyncExternalStore(drafts.subscribe, () => {
    const scopeRecords = [...drafts.getState()]
      .filter(([key]) => key.startsWith(`${scope}/`))
      .map(([, record]) => record);
    if (!shallowEqual(cache.current, scopeRecords)) cache.current = scopeRecords;
    return cache.current;
  });
  return {
    status: records.some(({ status }) => status === 'unreadable') ? 'failed' : 'ready',
    values: drafts.listDrafts<Value>(scope),
    retry: useDraftRetry(),
  };
}
