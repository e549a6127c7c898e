import { SINGLETON_ROW_ID, type VoiceAssistant } from '@midpath/core';
import { useRow } from '@/store';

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
