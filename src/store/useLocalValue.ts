import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '@/services';
import { useAccount } from './hooks';

export interface LocalValue<Value> {
  status: 'loading' | 'failed' | 'ready';
  value: Value | undefined;
  /** Replaces the value, or removes it if undefined. Resolves with false if it is only in memory. */
  setValue: (value: Value | undefined) => Promise<boolean>;
  retry: () => void;
}

/**
 * A value that belongs to the account but never syncs, such as a draft. It is encrypted and survives
 * a restart. A stored value that failed to load is never overwritten. Two components with one `key`
 * do not see each other's changes until they call `retry`.
 */
export function useLocalValue<Value>(key: string): LocalValue<Value> {
  const storage = useAccount().storage.local;
  const { crashReporter } = useServices();
  const [result, setResult] = useState<{
    key: string;
    status: 'failed' | 'ready';
    value?: Value;
  }>();
  const loadedKey = useRef<string>(null);

  const loadValue = useCallback(() => {
    storage.readValue<Value>(key).then(
      (value) => {
        loadedKey.current = key;
        setResult({ key, status: 'ready', value });
      },
      (error: unknown) => {
        crashReporter.reportError(error);
        setResult({ key, status: 'failed' });
      },
    );
  }, [crashReporter, key, storage]);

  useEffect(loadValue, [loadValue]);

  const setValue = useCallback(
    async (value: Value | undefined) => {
      setResult({ key, status: 'ready', value });
      if (loadedKey.current !== key) return false;
      try {
        await (value === undefined ? storage.removeValues([key]) : storage.writeValue(key, value));
        return true;
      } catch (error) {
        crashReporter.reportError(error);
        return false;
      }
    },
    [crashReporter, key, storage],
  );

  const current = result?.key === key ? result : undefined;
  return {
    status: current?.status ?? 'loading',
    value: current?.value,
    setValue,
    retry: loadValue,
  };
}
