import type { ScreenDefinitions } from '@/hooks';
import { AlexaSetupScreen } from './AlexaSetupScreen';
import { ShortcutSetupScreen } from './ShortcutSetupScreen';
import { VoiceAssistantScreen } from './VoiceAssistantScreen';

export { useVoiceCheckInPolling } from './useVoiceLink';
export { VoiceAssistantRow } from './VoiceAssistantRow';
export { VoiceCheckInBadge } from './VoiceCheckInBadge';

export type VoiceRoutes = {
  VoiceAssistant: undefined;
  AlexaSetup: undefined;
  ShortcutSetup: undefined;
};

export const voiceScreens: ScreenDefinitions<VoiceRoutes> = {
  VoiceAssistant: { getComponent: () => VoiceAssistantScreen },
  AlexaSetup: { getComponent: () => AlexaSetupScreen },
  ShortcutSetup: { getComponent: () => ShortcutSetupScreen },
};
