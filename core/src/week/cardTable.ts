import type { DiaryCard } from '../card/assemble';
import {
  pickActivityDetails,
  pickTargetDetails,
  type ActivityDetails,
  type DiaryEntry,
  type TargetDetails,
} from '../card/schemas';
import type { SkillModule } from '../skills/schemas';

/** One value for each of a table's `dates`. Null means unanswered. */
export type DailyValues<Value = number> = (Value | null)[];

export interface RecordedTarget extends TargetDetails {
  targetId: string;
}

export interface RecordedSkill {
  skillId: string;
  label: string;
  module: SkillModule;
}

export interface RecordedActivity extends ActivityDetails {
  activityId: string;
}

export interface TargetSeries extends RecordedTarget {
  ratings: DailyValues;
  acted: DailyValues<boolean>;
  /** How many times, on the days on which `acted` is true. */
  counts: DailyValues;
}

export interface SkillSeries extends RecordedSkill {
  ratings: DailyValues;
}

export interface ActivitySeries extends RecordedActivity {
  values: DailyValues;
}

/** Cards arranged by item. An item has one series for each label, kind and unit that its answers recorded. */
export interface CardTable {
  dates: string[];
  filledDayCount: number;
  entries: DailyValues<DiaryEntry>;
  moods: DailyValues;
  notes: { date: string; text: string }[];
  targets: TargetSeries[];
  skills: SkillSeries[];
  activities: ActivitySeries[];
}

export function getTargetKey({ targetId, kind, label }: RecordedTarget): string {
  return `${targetId}/${kind}/${label}`;
}

export function getSkillKey({ skillId, module, label }: RecordedSkill): string {
  return `${skillId}/${module}/${label}`;
}

export function getActivityKey({ activityId, unit, displayUnit, label }: RecordedActivity): string {
  return `${activityId}/${unit}/${displayUnit}/${label}`;
}

export function createBlankValues<Value>(dayCount: number): DailyValues<Value> {
  return new Array<Value | null>(dayCount).fill(null);
}

interface SeriesAnswers<Answer> {
  latest: Answer;
  answers: DailyValues<Answer>;
}

function groupAnswersBySeries<Answer>(
  answersByDay: readonly (readonly Answer[])[],
  getSeriesKey: (answer: Answer) => string,
): SeriesAnswers<Answer>[] {
  const groups = new Map<string, SeriesAnswers<Answer>>();
  answersByDay.forEach((dayAnswers, dayIndex) => {
    for (const answer of dayAnswers) {
      const key = getSeriesKey(answer);
      let group = groups.get(key);
      if (!group) {
        group = { latest: answer, answers: createBlankValues(answersByDay.length) };
        groups.set(key, group);
      }
      group.latest = answer;
      group.answers[dayIndex] = answer;
    }
  });
  return [...groups.values()];
}

/** Ignores cards that are not on one of the ascending `dates`. */
export function buildCardTable(cards: readonly DiaryCard[], dates: string[]): CardTable {
  const cardsByDate = new Map(cards.map((card) => [card.date, card]));
  const days = dates.map((date) => cardsByDate.get(date));
  return {
    dates,
    filledDayCount: days.filter((card) => card !== undefined).length,
    entries: days.map((card) => card?.entry ?? null),
    moods: days.map((card) => card?.entry.mood ?? null),
    notes: days.flatMap((card) =>
      card?.entry.note ? [{ date: card.date, text: card.entry.note }] : [],
    ),
    targets: groupAnswersBySeries(
      days.map((card) => card?.targets ?? []),
      getTargetKey,
    ).map(({ latest, answers }) => ({
      ...pickTargetDetails(latest),
      targetId: latest.targetId,
      ratings: answers.map((answer) => answer?.rating ?? null),
      acted: answers.map((answer) => answer?.acted ?? null),
      counts: answers.map((answer) => (answer?.acted ? (answer.count ?? null) : null)),
    })),
    skills: groupAnswersBySeries(
      days.map((card) => card?.skills ?? []),
      getSkillKey,
    ).map(({ latest, answers }) => ({
      skillId: latest.skillId,
      label: latest.label,
      module: latest.module,
      ratings: answers.map((answer) => answer?.rating ?? null),
    })),
    activities: groupAnswersBySeries(
      days.map((card) => card?.activities ?? []),
      getActivityKey,
    ).map(({ latest, answers }) => ({
      ...pickActivityDetails(latest),
      activityId: latest.activityId,
      values: answers.map((answer) => answer?.value ?? null),
    })),
  };
}
