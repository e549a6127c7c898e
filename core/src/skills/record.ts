import type { DiaryCard } from '../card/assemble';
import { isSkillHelpful, isSkillUsed } from '../card/ratings';

export interface SkillRecord {
  usedDayCount: number;
  helpedDayCount: number;
}

export function countSkillDays(cards: readonly DiaryCard[], skillId: string): SkillRecord {
  const ratings = cards.map(
    (card) => card.skills.find((row) => row.skillId === skillId)?.rating ?? null,
  );
  return {
    usedDayCount: ratings.filter(isSkillUsed).length,
    helpedDayCount: ratings.filter(isSkillHelpful).length,
  };
}
