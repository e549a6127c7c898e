import type { DiaryCard } from '../card/assemble';
import type { ActivityUnit, TargetKind } from '../card/schemas';
import type { SkillModule } from '../skills/schemas';

/** One value for each of a table's `dates`. Null means unanswered. */
export type DailyValues<Value = number> = (Value | null)[];

export interface TargetSeries {
  targetId: string;
  label: string;
  kind: TargetKind;
  isSafetyRelated: boolean;
  ratings: DailyValues;
  acted: DailyValues<boolean>;
}

export interface SkillSeries {
  skillId: string;
  label: string;
  module: SkillModule;
  ratings: DailyValues;
}

export interface ActivitySeries {
  activityId: string;
  label: string;
  unit: ActivityUnit;
  values: DailyValues;
}

/** Cards arranged by item: one series for each item that was answered at least once. */
export interface CardTable {
  dates: string[];
  filledDayCount: number;
  moods: DailyValues;
  notes: { date: string; text: string }[];
  targets: TargetSeries[];
  skills: SkillSeries[];
  activities: ActivitySeries[];
}

interface ItemAnswers<Answer> {
  latest: Answer;
  answers: DailyValues<Answer>;
}

function groupAnswersByItem<Answer>(
  answersByDay: readonly (readonly Answer[])[],
  getItemKey: (answer: Answer) => string,
): ItemAnswers<Answer>[] {
  const items = new Map<string, ItemAnswers<Answer>>();
  answersByDay.forEach((dayAnswers, dayIndex) => {
    for (const answer of dayAnswers) {
      const key = getItemKey(answer);
      let item = items.get(key);
      if (!item) {
        item = { latest: answer, answers: answersByDay.map(() => null) };
        items.set(key, item);
      }
      item.latest = answer;
      item.answers[dayIndex] = answer;
    }
  });
  return [...items.values()];
}

/** An activity whose unit changed has one series per unit, since a toggle's 1 is not a minute. */
export function getActivityKey(activity: { activityId: string; unit: ActivityUnit }): string {
  return `${activity.activityId}/${activity.unit}`;
}

/** Ignores cards that are not on one of the ascending `dates`. A series is labelled by its latest answer. */
export function buildCardTable(cards: readonly DiaryCard[], dates: string[]): CardTable {
  const cardsByDate = new Map(cards.map((card) => [card.date, card]));
  const days = dates.map((date) => cardsByDate.get(date));
  return {
    dates,
    filledDayCount: days.filter((card) => card !== undefined).length,
    moods: days.map((card) => card?.entry.mood ?? null),
    notes: days.flatMap((card) =>
      card?.entry.note ? [{ date: card.date, text: card.entry.note }] : [],
    ),
    targets: groupAnswersByItem(
      days.map((card) => card?.targets ?? []),
      (answer) => answer.targetId,
    ).map(({ latest, answers }) => ({
      targetId: latest.targetId,
      label: latest.label,
      kind: latest.kind,
      isSafetyRelated: latest.isSafetyRelated,
      ratings: answers.map((answer) => answer?.rating ?? null),
      acted: answers.map((answer) => answer?.acted ?? null),
    })),
    skills: groupAnswersByItem(
      days.map((card) => card?.skills ?? []),
      (answer) => answer.skillId,
    ).map(({ latest, answers }) => ({
      skillId: latest.skillId,
      label: latest.label,
      module: latest.module,
      ratings: answers.map((answer) => answer?.rating ?? null),
    })),
    activities: groupAnswersByItem(
      days.map((card) => card?.activities ?? []),
      getActivityKey,
    ).map(({ latest, answers }) => ({
      activityId: latest.activityId,
      label: latest.label,
      unit: latest.unit,
      values: answers.map((answer) => answer?.value ?? null),
    })),
  };
}
