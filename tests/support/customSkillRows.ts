import {
  addDays,
  buildEmptyEntryFields,
  buildEmptySkillFields,
  getEntryItemId,
} from '@midpath/core';
import { buildSeedRow } from '@dev/sampleData/seedRow';

export const CUSTOM_SKILL = { id: 'walk-break', name: 'Walk break', module: 'mindfulness' };

/** Builds `CUSTOM_SKILL`, on the card, and one past card per rating, from yesterday backwards. */
export function buildCustomSkillRows(context, ratings = []) {
  const { id, ...details } = CUSTOM_SKILL;
  return [
    buildSeedRow(context, 'skills', id, {
      ...details,
      explanation: 'Once round the block.',
      practiceIdeas: ['After lunch'],
      isCustom: true,
      ownerId: context.uid,
      archived: false,
    }),
    buildSeedRow(context, 'cardSkills', id, { skillId: id, active: true, order: 100 }),
    ...ratings.flatMap((rating, index) => {
      const date = addDays(context.today, -1 - index);
      return [
        buildSeedRow(context, 'diaryEntries', date, buildEmptyEntryFields(date)),
        buildSeedRow(context, 'entrySkills', getEntryItemId(date, id), {
          ...buildEmptySkillFields(date, CUSTOM_SKILL),
          rating,
        }),
      ];
    }),
  ];
}
