import {
  addDays,
  AFFIRMATION_THEMES,
  buildReminderContent,
  REMINDER_TYPES,
  selectAffirmation,
} from '@midpath/core';
import { AFFIRMATIONS } from '..';

const THERAPY_PATTERN =
  /therap|dbt|diary|skill|urges?\b|crisis|harm|mental|symptom|recover|wise mind/i;

it('has at least 150 affirmations, each with its own id and text', () => {
  expect(AFFIRMATIONS.length).toBeGreaterThanOrEqual(150);
  expect(new Set(AFFIRMATIONS.map(({ id }) => id)).size).toBe(AFFIRMATIONS.length);
  expect(new Set(AFFIRMATIONS.map(({ text }) => text)).size).toBe(AFFIRMATIONS.length);
});

it('uses exactly the declared themes', () => {
  expect(new Set(AFFIRMATIONS.map(({ theme }) => theme))).toEqual(new Set(AFFIRMATION_THEMES));
});

it('says nothing about therapy in any default notification', () => {
  const texts = [
    ...AFFIRMATIONS.map(({ text }) => text),
    ...REMINDER_TYPES.map((type) => buildReminderContent({ type, message: null }).body),
  ];

  expect(texts.filter((text) => THERAPY_PATTERN.test(text))).toEqual([]);
});

it('shows every affirmation before it repeats one', () => {
  const dailyAffirmations = AFFIRMATIONS.map((_, index) =>
    selectAffirmation(AFFIRMATIONS, { uid: 'user', date: addDays('2026-12-01', index) }),
  );

  expect(new Set(dailyAffirmations).size).toBe(AFFIRMATIONS.length);
});

it('selects a different affirmation for each slot of a day', () => {
  const affirmations = [0, 1, 2, 3].map((slot) =>
    selectAffirmation(AFFIRMATIONS, { uid: 'user', date: '2026-12-01', slot }),
  );

  expect(new Set(affirmations).size).toBe(4);
});
