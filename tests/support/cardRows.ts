import {
  addDays,
  applyFieldDefaults,
  assembleCards,
  buildCardTable,
  buildEmptyEntryFields,
  buildEmptySkillFields,
  CARD_COLLECTIONS,
  countDaysBetween,
  DAY_MS,
  getEntryItemId,
  getRangeEndingOn,
  listDates,
} from '@midpath/core';
import { SAMPLE_CARD_ITEMS, STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { buildSeedRow } from '@dev/sampleData/seedRow';

function findSampleItem(section, id) {
  return [...SAMPLE_CARD_ITEMS[section], ...STANDARD_CARD_ITEMS[section]].find(
    (item) => item.id === id,
  );
}

/**
 * Builds the rows of one card with exact answers. `targets`, `skills` and `activities` map an item's
 * id to the fields of its answer; a sample or standard item's id brings its own label and kind.
 */
export function buildCardRows(
  context,
  date,
  { targets = {}, skills = {}, activities = {}, ...entryFields },
) {
  // A card that was edited just now would stay open on Today when the tests run before 04:00.
  const daysAgo = context.today ? Math.max(0, countDaysBetween(date, context.today)) : 0;
  const entryContext = { ...context, now: context.now - daysAgo * DAY_MS };
  const buildAnswerRow = (collection, itemId, fields) =>
    buildSeedRow(context, collection, getEntryItemId(date, itemId), {
      entryId: date,
      date,
      ...fields,
    });
  return [
    buildSeedRow(entryContext, 'diaryEntries', date, {
      ...buildEmptyEntryFields(date),
      ...entryFields,
    }),
    ...Object.entries(targets).map(([targetId, fields]) => {
      const { id, ...target } = findSampleItem('targets', targetId) ?? {};
      return buildAnswerRow('entryTargets', targetId, {
        ...target,
        targetId,
        rating: null,
        acted: null,
        ...fields,
      });
    }),
    ...Object.entries(skills).map(([id, fields]) =>
      buildAnswerRow('entrySkills', id, {
        ...buildEmptySkillFields(
          date,
          findSampleItem('skills', id) ?? { id, module: 'mindfulness' },
        ),
        ...fields,
      }),
    ),
    ...Object.entries(activities).map(([activityId, fields]) => {
      const { id, ...activity } = findSampleItem('activities', activityId) ?? {};
      return buildAnswerRow('entryActivities', activityId, { ...activity, activityId, ...fields });
    }),
  ];
}

/** Builds the rows of consecutive cards, the last on `context.today`. A null day has no card. */
export function buildRecentCardRows(context, days) {
  return days.flatMap((answers, index) =>
    answers ? buildCardRows(context, addDays(context.today, index + 1 - days.length), answers) : [],
  );
}

/** Returns the `DiaryCard`s of consecutive `days`, the last on `endDate`. */
export function buildCards(endDate, days) {
  const seedRows = buildRecentCardRows(
    { uid: 'client', today: endDate, now: Date.parse(endDate) },
    days,
  );
  const entries = CARD_COLLECTIONS.map((name) => [
    name,
    seedRows
      .filter(({ collection }) => collection === name)
      .map(({ row }) => applyFieldDefaults(name, row)),
  ]);
  return assembleCards(Object.fromEntries(entries));
}

/** Returns the `CardTable` of consecutive `days`, the last on `endDate`. */
export function buildTable(days, endDate = '2026-03-10') {
  return buildCardTable(
    buildCards(endDate, days),
    listDates(getRangeEndingOn(endDate, days.length)),
  );
}
