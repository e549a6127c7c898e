import {
  buildCardTable,
  listDates,
  sortCardTable,
  type CardTable,
  type DateRange,
  type DiaryCard,
} from '@midpath/core';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardsInRange, useRows, type Load } from '@/store';
import { useSkillsById } from './useSkillsById';

export type CardTableBuilder = (cards: readonly DiaryCard[], dates: string[]) => CardTable;

/** Returns a `buildCardTable` that follows the order of the user's card and labels archived skills. */
export function useCardTableBuilder(): CardTableBuilder {
  const { t } = useTranslation('common');
  const targets = useRows('targets');
  const cardSkills = useRows('cardSkills');
  const activities = useRows('activities');
  const skillsById = useSkillsById();
  return useCallback(
    (cards, dates) => {
      const table = sortCardTable(buildCardTable(cards, dates), {
        targets,
        cardSkills,
        activities,
      });
      const skills = table.skills.map((skill) =>
        skillsById.get(skill.skillId)?.archived
          ? { ...skill, label: t('archivedLabel', { label: skill.label }) }
          : skill,
      );
      return { ...table, skills };
    },
    [targets, cardSkills, activities, skillsById, t],
  );
}

export function useCardTable({ startDate, endDate }: DateRange): Load & { table: CardTable } {
  const { cards, ...load } = useCardsInRange({ startDate, endDate });
  const buildTable = useCardTableBuilder();
  const table = useMemo(
    () => buildTable(cards, listDates({ startDate, endDate })),
    [buildTable, cards, startDate, endDate],
  );
  return { ...load, table };
}
