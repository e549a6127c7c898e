import {
  getEntrySummary,
  getRangeEndingOn,
  isLiveRow,
  sortJournalEntries,
  type JournalEntry,
  type RightNowOption,
} from '@midpath/core';
import { useTranslation } from 'react-i18next';
import { listSkillExercises, useStartExercise } from '@/features/skills';
import { usePinnedWorksheets } from '@/features/worksheets';
import { useAppNavigation, useSkillsById, useToday } from '@/hooks';
import { useRowsInRange } from '@/store';

const JOURNAL_COLLECTIONS = ['journalEntries'] as const;
const RECENT_DAY_COUNT = 90;
/** The id of both the skill and its worksheet. */
const PROS_AND_CONS_ID = 'pros-and-cons';

export interface Suggestion {
  option: RightNowOption;
  title: string;
  skillName: string;
  hint: string;
  minuteCount?: number;
  startExercise: () => void;
}

/** Returns the Pros and Cons that the user pinned to Crisis, or else their latest recent one. */
function useOwnProsAndCons(): JournalEntry | undefined {
  const { rows } = useRowsInRange(
    JOURNAL_COLLECTIONS,
    getRangeEndingOn(useToday(), RECENT_DAY_COUNT),
  );
  const pinnedEntries = usePinnedWorksheets() ?? [];
  return [...pinnedEntries, ...sortJournalEntries(rows.journalEntries.filter(isLiveRow))].find(
    ({ worksheetId }) => worksheetId === PROS_AND_CONS_ID,
  );
}

/** Returns a function that gives an option its words, and the action that starts it. */
export function useBuildSuggestion(): (option: RightNowOption) => Suggestion {
  const { t } = useTranslation('rightNow');
  const navigation = useAppNavigation();
  const skillsById = useSkillsById();
  const startExercise = useStartExercise({ hidesUsedButton: true });
  const ownEntry = useOwnProsAndCons();

  return (option) => {
    const { skillId, exercise, hint } = option;
    const skillName = skillsById.get(skillId)?.name ?? '';
    if (skillId === PROS_AND_CONS_ID && ownEntry) {
      return {
        option,
        skillName,
        title: t('suggestion.ownProsAndCons'),
        hint: getEntrySummary(ownEntry),
        startExercise: () =>
          navigation.navigate('WorksheetResult', { entryId: ownEntry.id, date: ownEntry.date }),
      };
    }
    const details = listSkillExercises(skillId).find(
      ({ kind, id }) => kind === exercise.kind && id === exercise.id,
    );
    return {
      option,
      skillName,
      title: details?.title ?? skillName,
      hint,
      minuteCount: details?.minuteCount,
      startExercise: () => startExercise(exercise),
    };
  };
}
