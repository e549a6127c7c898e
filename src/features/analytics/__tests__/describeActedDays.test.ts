import { describeActedDays } from '../cards/describeActedDays';

it.each([
  [1, 'Acted on 1 of 7 days'],
  [3, 'Acted on 1 of 7 days, 3 in all'],
])('describes a total of %d as "%s"', (actedTotal, expected) => {
  const target = { kind: 'behaviour', actedDayCount: 1, actedAnswerCount: 7, actedTotal };

  expect(describeActedDays(target)).toBe(expected);
});
