import type { DiaryCard } from '../card/assemble';
import { isSkillHelpful, isSkillUsed } from '../card/ratings';
import { listDates, type DateRange } from '../dates';
import { SKILL_MODULES, type SkillModule } from '../skills/schemas';
import {
  buildCardTable,
  type ActivitySeries,
  type CardTable,
  type DailyValues,
  type SkillSeries,
  type TargetSeries,
} from '../week/cardTable';
import { computeMoodCorrelation, type MoodCorrelation } from './moodCorrelation';
import {
  computeRatingStatistics,
  computeSum,
  listAnswers,
  type RatingStatistics,
} from './statistics';

/** The fewest cards, over the account's whole history, from which the app shows trends. */
export const MIN_TREND_CARD_COUNT = 7;

export interface TargetAnalytics extends Omit<TargetSeries, 'ratings' | 'acted'> {
  rating: RatingStatistics | null;
  actedDayCount: number;
}

export interface SkillAnalytics extends Omit<SkillSeries, 'ratings'> {
  usedDayCount: number;
  helpedDayCount: number;
  correlation: MoodCorrelation | null;
}

/** One use is one skill on one day. */
export interface ModuleAnalytics {
  module: SkillModule;
  useCount: number;
  helpedCount: number;
}

export interface ActivityAnalytics extends Omit<ActivitySeries, 'values'> {
  doneDayCount: number;
  /** Null for a toggle. */
  totalMinutes: number | null;
  correlation: MoodCorrelation | null;
}

/**
 * Aggregates only, as JSON that Firestore can store. A provider can hold the analytics scope without
 * the card scope, so it has no notes and no series by date.
 */
export interface Analytics {
  dayCount: number;
  filledDayCount: number;
  /** Its `answeredDayCount` is the number of paired days in every correlation. */
  mood: RatingStatistics | null;
  targets: TargetAnalytics[];
  /** Most used first. */
  skills: SkillAnalytics[];
  modules: ModuleAnalytics[];
  /** Most often done first. */
  activities: ActivityAnalytics[];
}

function summarizeTarget({ ratings, acted, ...target }: TargetSeries): TargetAnalytics {
  return {
    ...target,
    rating: computeRatingStatistics(ratings),
    actedDayCount: acted.filter(Boolean).length,
  };
}

function summarizeSkill({ ratings, ...skill }: SkillSeries, moods: DailyValues): SkillAnalytics {
  return {
    ...skill,
    usedDayCount: ratings.filter(isSkillUsed).length,
    helpedDayCount: ratings.filter(isSkillHelpful).length,
    correlation: computeMoodCorrelation(moods, ratings),
  };
}

function summarizeModule(module: SkillModule, skills: SkillAnalytics[]): ModuleAnalytics {
  const moduleSkills = skills.filter((skill) => skill.module === module);
  return {
    module,
    useCount: computeSum(moduleSkills.map((skill) => skill.usedDayCount)),
    helpedCount: computeSum(moduleSkills.map((skill) => skill.helpedDayCount)),
  };
}

function summarizeActivity(
  { values, ...activity }: ActivitySeries,
  moods: DailyValues,
): ActivityAnalytics {
  const answers = listAnswers(values);
  return {
    ...activity,
    doneDayCount: answers.filter((value) => value > 0).length,
    totalMinutes: activity.unit === 'minutes' ? computeSum(answers) : null,
    correlation: computeMoodCorrelation(moods, values),
  };
}

export function summarizeCardTable(table: CardTable): Analytics {
  const skills = table.skills
    .map((skill) => summarizeSkill(skill, table.moods))
    .sort((left, right) => right.usedDayCount - left.usedDayCount);
  return {
    dayCount: table.dates.length,
    filledDayCount: table.filledDayCount,
    mood: computeRatingStatistics(table.moods),
    targets: table.targets.map(summarizeTarget),
    skills,
    modules: SKILL_MODULES.map((module) => summarizeModule(module, skills)),
    activities: table.activities
      .map((activity) => summarizeActivity(activity, table.moods))
      .sort((left, right) => right.doneDayCount - left.doneDayCount),
  };
}

/** `cards` come from `assembleCards`. Those outside `range` are ignored. */
export function computeAnalytics(cards: readonly DiaryCard[], range: DateRange): Analytics {
  return summarizeCardTable(buildCardTable(cards, listDates(range)));
}
