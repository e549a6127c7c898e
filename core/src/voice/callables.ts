export type VoiceCallables = Record<never, never>;
