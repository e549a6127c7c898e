import type { ScreenDefinitions } from '@/hooks';
import type { FC } from 'react';

export type VoiceRoutes = { VoiceAssistant: undefined };

export const voiceScreens = {} as ScreenDefinitions<VoiceRoutes>;

export const VoiceCheckInBadge: FC<{ date: string }> = () => null;
export const VoiceAssistantRow: FC = () => null;
export const useVoiceCheckInPolling: () => void = () => undefined;
