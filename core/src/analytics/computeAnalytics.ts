import type { DiaryCard } from '../card/assemble';
import { isSkillHelpful, isSkillUsed } from '../card/ratings';
import { listDates, type DateRange } from '../dates';
import { SKILL_MODULES, type SkillModule } from '../skills/schemas';
import {
  buildCardTable,
  type ActivitySeries,
  type CardTable,
  type DailyValues,
  type RecordedActivity,
  type RecordedSkill,
  type RecordedTarget,
  type SkillSeries,
  type TargetSeries,
} from '../week/cardTable';
import { computeActedTotal } from '../week/targetSeries';
import {
  computeMoodCorrelation,
  MIN_LINKED_SKILL_USE_COUNT,
  type MoodCorrelation,
} from './moodCorrelation';
import {
  computeRatingStatistics,
  computeSum,
  listAnswers,
  type RatingStatistics,
} from './statistics';

/** The fewest cards, over the account's whole history, from which the app shows trends. */
export const MIN_TREND_CARD_COUNT = 7;

export interface TargetAnalytics extends RecordedTarget {
  rating: RatingStatistics | null;
  actedDayCount: number;
  /** The days on which "acted" was answered, with yes or no. */
  actedAnswerCount: number;
  /** The sum of the counts. Null unless every day acted on has one. */
  actedTotal: number | null;
}

export interface SkillAnalytics extends RecordedSkill {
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

export interface ActivityAnalytics extends RecordedActivity {
  answeredDayCount: number;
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
  mood: RatingStatistics | null;
  targets: TargetAnalytics[];
  /** Most used first. */
  skills: SkillAnalytics[];
  modules: ModuleAnalytics[];
  /** Most often done first. */
  activities: ActivityAnalytics[];
}

export function summarizeTarget(series: TargetSeries): TargetAnalytics {
  const { ratings, acted, counts, ...target } = series;
  return {
    ...target,
    rating: computeRatingStatistics(ratings),
    actedDayCount: acted.filter(Boolean).length,
    actedAnswerCount: acted.filter((answer) => answer !== null).length,
    actedTotal: computeActedTotal(series),
  };
}

function summarizeSkill({ ratings, ...skill }: SkillSeries, moods: DailyValues): SkillAnalytics {
  const usedDayCount = ratings.filter(isSkillUsed).length;
  return {
    ...skill,
    usedDayCount,
    helpedDayCount: ratings.filter(isSkillHelpful).length,
    correlation:
      usedDayCount < MIN_LINKED_SKILL_USE_COUNT ? null : computeMoodCorrelation(moods, ratings),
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
  // A blank walk can be read as no walk, but a blank night is not a night without sleep.
  const pairedMoods =
    activity.displayUnit === 'hours'
      ? moods.map((mood, dayIndex) => (values[dayIndex] === null ? null : mood))
      : moods;
  return {
    ...activity,
    answeredDayCount: answers.length,
    doneDayCount: answers.filter((value) => value > 0).length,
    totalMinutes: activity.unit === 'minutes' ? computeSum(answers) : null,
    correlation: computeMoodCorrelation(pairedMoods, values),
  };
}

export function summarizeSkills({ skills, moods }: CardTable): SkillAnalytics[] {
  return skills
    .map((skill) => summarizeSkill(skill, moods))
    .sort((left, right) => right.usedDayCount - left.usedDayCount);
}

export function summarizeModules(skills: SkillAnalytics[]): ModuleAnalytics[] {
  return SKILL_MODULES.map((module) => summarizeModule(module, skills));
}

export function summarizeActivities({ activities, moods }: CardTable): ActivityAnalytics[] {
  return activities
    .map((activity) => summarizeActivity(activity, moods))
    .sort((left, right) => right.doneDayCount - left.doneDayCount);
}

/** `cards` come from `assembleCards`. Those outside `range` are ignored. */
export function computeAnalytics(cards: readonly DiaryCard[], range: DateRange): Analytics {
  const table = buildCardTable(cards, listDates(range));
  const skills = summarizeSkills(table);
  return {
    dayCount: table.dates.length,
    filledDayCount: table.filledDayCount,
    mood: computeRatingStatistics(table.moods),
    targets: table.targets.map(summarizeTarget),
    skills,
    modules: summarizeModules(skills),
    activities: summarizeActivities(table),
  };
}
