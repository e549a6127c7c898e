import type { BaseRow } from '../rows/row';

export const VOICE_ASSISTANTS = ['alexa', 'shortcut'] as const;

export type VoiceAssistant = (typeof VOICE_ASSISTANTS)[number];

/** Written by the server. The row id is `SINGLETON_ROW_ID`. */
export interface VoiceLink extends BaseRow {
  linkedAt: number;
  status: 'linked' | 'unlinked';
  /** The assistants that hold a link token. Absent when `status` is `unlinked`. */
  assistants?: VoiceAssistant[];
}
