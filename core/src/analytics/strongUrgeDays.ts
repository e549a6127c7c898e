import { isSkillHelpful, isSkillUsed, isStrongRating } from '../card/ratings';
import type { CardTable, RecordedSkill } from '../week/cardTable';
import { listUrgeSeries } from '../week/targetSeries';

export interface StrongUrgeDays {
  dayCount: number;
  /** The days on which any urge has a rating. */
  ratedDayCount: number;
  /** The skills used on at least one of those days, most often helpful first. */
  skills: (RecordedSkill & { usedDayCount: number; helpedDayCount: number })[];
}

/** Counts, among the days with any urge at 4 or 5, how often each skill helped when it was used. */
export function summarizeStrongUrgeDays(table: CardTable): StrongUrgeDays {
  const urges = listUrgeSeries(table);
  const dayIndexes = [...table.dates.keys()].filter((dayIndex) =>
    urges.some(({ ratings }) => isStrongRating(ratings[dayIndex] ?? null)),
  );
  const skills = table.skills.map(({ ratings, ...skill }) => {
    const dayRatings = dayIndexes.map((dayIndex) => ratings[dayIndex] ?? null);
    return {
      ...skill,
      usedDayCount: dayRatings.filter(isSkillUsed).length,
      helpedDayCount: dayRatings.filter(isSkillHelpful).length,
    };
  });
  return {
    dayCount: dayIndexes.length,
    ratedDayCount: table.dates.filter((_, dayIndex) =>
      urges.some(({ ratings }) => ratings[dayIndex] !== null),
    ).length,
    skills: skills
      .filter(({ usedDayCount }) => usedDayCount > 0)
      .sort(
        (left, right) =>
          right.helpedDayCount - left.helpedDayCount || left.usedDayCount - right.usedDayCount,
      ),
  };
}
