import { assembleCards, countSkillDays, getRangeEndingOn, type SkillRecord } from '@midpath/core';
import { useMemo } from 'react';
import { useToday } from '@/hooks';
import { useRowsInRange, type Load } from '@/store';

/** A fixed range keeps a screen equally fast however long the history is. */
export const RECORD_DAY_COUNT = 90;

const COLLECTIONS = ['diaryEntries', 'entrySkills'] as const;

/** `getRecord` counts a skill's recent days. It counts none until all have loaded, so no count is partial. */
export function useSkillRecords(): Load & { getRecord: (skillId: string) => SkillRecord } {
  const range = getRangeEndingOn(useToday(), RECORD_DAY_COUNT);
  const { rows, status, retry } = useRowsInRange(COLLECTIONS, range);
  const cards = useMemo(
    () =>
      status === 'ready' ? assembleCards({ ...rows, entryTargets: [], entryActivities: [] }) : [],
    [rows, status],
  );
  return { status, retry, getRecord: (skillId) => countSkillDays(cards, skillId) };
}
