import {
  buildAgenda,
  getPreviousWeekRange,
  getRangeOfDates,
  isLiveRow,
  listDates,
  matchesBuiltInItem,
  MEDICATION_ACTIVITY_ID,
  type ActiveItems,
  type Agenda,
  type CardTable,
  type DiaryCard,
  type HomeworkItem,
  type RecordedActivity,
} from '@midpath/core';
import { buildDisplayTable, type ConfigurationRows } from '@/store/cardTables';
import { BUILT_IN_ACTIVITIES } from '@content/cardItems';
import { BUILT_IN_SKILLS } from '@content/skills';

export interface WeekSources {
  /** They include the seven days before the week. */
  cards: readonly DiaryCard[];
  homeworkItems: readonly HomeworkItem[];
  configuration: ConfigurationRows;
  today: string;
  signUpDate: string;
}

export interface WeekReport {
  table: CardTable;
  agenda: Agenda;
}

function listActiveItems({
  targets,
  cardSkills,
  skills,
  activities,
}: ConfigurationRows): ActiveItems {
  const activeSkillIds = new Set(cardSkills.filter(({ active }) => active).map(({ id }) => id));
  return {
    targets: targets.filter(({ active }) => active),
    skills: [...BUILT_IN_SKILLS, ...skills.filter(({ archived }) => !archived)].filter(({ id }) =>
      activeSkillIds.has(id),
    ),
    activities: activities.filter(({ active }) => active),
  };
}

function isMedication({ activityId: id, label }: RecordedActivity): boolean {
  return BUILT_IN_ACTIVITIES.some(
    (activity) =>
      activity.id === MEDICATION_ACTIVITY_ID && matchesBuiltInItem({ id, label }, activity),
  );
}

/** Returns what the week screen and the PDF show for `dates`, a week's days up to today. */
export function buildWeekReport(dates: string[], sources: WeekSources): WeekReport {
  const { cards, configuration, today } = sources;
  const table = buildDisplayTable(cards, dates, configuration, listActiveItems(configuration));
  const previousDates = listDates(getPreviousWeekRange(getRangeOfDates(dates)));
  const agenda = buildAgenda({
    week: table,
    lastWeek: buildDisplayTable(cards, previousDates, configuration),
    today,
    firstDate: sources.signUpDate,
    homeworkItems: sources.homeworkItems.filter(isLiveRow),
    isMedication,
  });
  return { table, agenda };
}
