import { SINGLETON_ROW_ID, type VoiceAssistant } from '@midpath/core';
import { usePolling } from '@/hooks';
import { useRow } from '@/store';

export const POLL_INTERVAL_MS = 5000;
export const LINK_COLLECTIONS = ['voiceLinks'] as const;

const CHECK_IN_COLLECTIONS = ['diaryEntries', 'entrySkills'] as const;

export function useVoiceLink(): {
  isLinked: boolean;
  assistants: VoiceAssistant[];
  linkedAt: number | undefined;
} {
  const link = useRow('voiceLinks', SINGLETON_ROW_ID);
  return {
    isLinked: link?.status === 'linked',
    assistants: link?.assistants ?? [],
    linkedAt: link?.linkedAt,
  };
}

export function useVoiceCheckInPolling(): void {
  usePolling(CHECK_IN_COLLECTIONS, useVoiceLink().isLinked ? POLL_INTERVAL_MS : null);
}
