import type { EntrySkill } from '@midpath/core';
import { selectRowsInRange, type RootState } from '@/store';

const COLLECTIONS = ['entrySkills'] as const;

export function selectCheckedInSkills(state: RootState, date: string): EntrySkill[] {
  const { entrySkills } = selectRowsInRange(state, COLLECTIONS, { startDate: date, endDate: date });
  return entrySkills.filter(({ voiceCheckIns }) => voiceCheckIns.length > 0);
}
