import type { BaseRow } from '../rows/row';

/** Written by the server. The row id is `SINGLETON_ROW_ID`. */
export interface VoiceLink extends BaseRow {
  linkedAt: number;
  status: 'linked' | 'unlinked';
}
