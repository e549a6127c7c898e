import {
  addDays,
  convertTextToHtml,
  EDITABLE_COLLECTIONS,
  isCardCollection,
  TARGET_KINDS,
} from '@midpath/core';
import fc from 'fast-check';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { buildCardRows } from './cardRows';
import { buildValidRow } from './validRows';

const TEXT_PARTS = [
  '-',
  '=',
  '+',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\t',
  '\n',
  ' ',
  '<b>',
  '&',
  'é',
  '🌧️',
  'שלום',
  'tired',
  '3',
  'n/a',
];
const LABELS = [
  'Shame',
  'Sad',
  'Sadness',
  'Sleep',
  'Walk',
  'Note',
  'Work (9-5)',
  'Tea, "strong"',
  '=Rest',
  '散歩',
];

const text = fc
  .array(fc.constantFrom(...TEXT_PARTS), { minLength: 1, maxLength: 8 })
  .map((parts) => parts.join(''))
  .filter((value) => value.trim() !== '');
const label = fc.constantFrom(...LABELS);
const date = fc.nat(400).map((dayCount) => addDays('2024-01-01', dayCount));

function defineItems(fields) {
  return fc.uniqueArray(fc.record({ label, ...fields }), {
    maxLength: 3,
    selector: (item) => item.label,
  });
}

const cardItems = fc.record({
  targets: defineItems({ kind: fc.constantFrom(...TARGET_KINDS), isSafetyRelated: fc.boolean() }),
  skills: defineItems({ module: fc.constantFrom('mindfulness', 'distressTolerance') }),
  activities: defineItems({
    unit: fc.constantFrom('toggle', 'minutes'),
    isInHours: fc.boolean(),
  }).map((items) =>
    items.map(({ isInHours, ...item }) => ({
      ...item,
      displayUnit: isInHours && item.unit === 'minutes' ? 'hours' : null,
    })),
  ),
});

const targetAnswer = fc.oneof(
  fc.record({ rating: fc.option(fc.nat(5)), acted: fc.option(fc.boolean()) }),
  fc.record({ acted: fc.constant(true), count: fc.integer({ min: 1, max: 999 }) }),
);

/** Answers to some of `items`, by item id. */
function defineAnswers(items, defineAnswer) {
  const entries = items.map((item, index) => [
    `item-${index}`,
    defineAnswer(item).map((answer) => ({ ...item, ...answer })),
  ]);
  return fc.record(Object.fromEntries(entries), { requiredKeys: [] });
}

function defineCard({ targets, skills, activities }) {
  return fc.record({
    mood: fc.option(fc.nat(5)),
    note: fc.option(text),
    isImported: fc.boolean(),
    targets: defineAnswers(targets, () => targetAnswer),
    skills: defineAnswers(skills, () => fc.record({ rating: fc.nat(7) })),
    activities: defineAnswers(activities, ({ unit }) =>
      fc.record({ value: fc.nat(unit === 'toggle' ? 1 : 1440) }),
    ),
  });
}

/** Overrides of `buildValidRow`. */
const otherFields = fc.record({
  users: fc.record({
    displayName: fc.option(label),
    therapyDay: fc.option(fc.nat(6)),
    treatmentStartDate: fc.option(date),
  }),
  skills: fc.record({ name: label, explanation: text, archived: fc.boolean() }),
  journalEntries: fc.record({
    date,
    title: text,
    body: text.map((value) => convertTextToHtml(value)),
  }),
  crisisItems: fc.record({ title: label, steps: text, order: fc.nat(9) }),
  safetyPlanItems: fc.record({ text: label, isTherapist: fc.option(fc.boolean()) }),
  homeworkItems: fc.record({ date, title: label, completedDate: fc.option(date) }),
  sessionTopics: fc.record({ text: label, sourceDate: fc.option(date) }),
  reminders: fc.record({ type: fc.constantFrom('diary', 'custom'), message: fc.option(text) }),
});

function buildRows(context, { items, cardsByDate, fields }) {
  const { uid } = context;
  const ownerFields = { users: { id: uid, authId: uid }, skills: { ownerId: uid } };
  return [
    ...EDITABLE_COLLECTIONS.filter((name) => !isCardCollection(name)).map((collection) => ({
      collection,
      row: buildValidRow(collection, {
        userId: uid,
        ...ownerFields[collection],
        ...fields[collection],
      }),
    })),
    ...['targets', 'activities'].flatMap((collection) =>
      items[collection].map((item, order) =>
        buildSeedRow(context, collection, `item-${order}`, { ...item, order, active: order < 2 }),
      ),
    ),
    ...Object.entries(cardsByDate).flatMap(([cardDate, card]) =>
      buildCardRows(context, cardDate, card),
    ),
  ];
}

/** A fast-check arbitrary of `SampleAccountOptions`: random cards, and a row in every other collection. */
export const arbitraryAccount = cardItems
  .chain((items) =>
    fc.record({
      items: fc.constant(items),
      cardsByDate: fc.dictionary(date, defineCard(items), { minKeys: 3, maxKeys: 8 }),
      fields: otherFields,
    }),
  )
  .map((account) => ({ ...account, buildExtraRows: (context) => buildRows(context, account) }));
