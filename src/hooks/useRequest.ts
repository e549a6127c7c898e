import { useRef, useState } from 'react';
import { BackendError, useServices } from '@/services';

export interface Request<Parameters extends unknown[]> {
  /** Resolves with true on success. A call is ignored while another is pending. Never rejects. */
  run: (...parameters: Parameters) => Promise<boolean>;
  isPending: boolean;
  /** The failure of the last call. Show it with `getRequestErrorMessage` or by `getErrorReason`. */
  error: Error | null;
  clearError: () => void;
}

/** Tracks an action that the user starts and waits for, such as a call to the server. */
export function useRequest<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): Request<Parameters> {
  const { crashReporter } = useServices();
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  async function runAction(...parameters: Parameters): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...parameters);
      return true;
    } catch (actionError) {
      if (!(actionError instanceof BackendError)) crashReporter.reportError(actionError);
      setError(actionError as Error);
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run: runAction, isPending, error, clearError: () => setError(null) };
}
