import { useCallback } from 'react';
import { updateSession, useAppStore } from '@/store';

type RunSystemPrompt = <Result>(openPrompt: () => Promise<Result>) => Promise<Result>;

/**
 * Returns a function that opens a permission prompt, picker or share sheet without triggering the
 * app lock. Android reports each of them as leaving the app.
 */
export function useSystemPrompt(): RunSystemPrompt {
  const store = useAppStore();
  return useCallback(
    async (openPrompt) => {
      function addToPromptCount(change: number): void {
        const systemPromptCount = store.getState().session.systemPromptCount + change;
        store.dispatch(updateSession({ systemPromptCount }));
      }

      addToPromptCount(1);
      try {
        return await openPrompt();
      } finally {
        addToPromptCount(-1);
      }
    },
    [store],
  );
}
