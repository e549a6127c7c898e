import { splitCrisisSteps } from '../steps';

it('drops blank lines and surrounding spaces', () => {
  expect(splitCrisisSteps('\n Sit down \r\n\r\nBreathe\n')).toEqual(['Sit down', 'Breathe']);
});

it('drops typed list markers', () => {
  expect(splitCrisisSteps('1. Sit\n2) Breathe\n- Call\n4.')).toEqual(['Sit', 'Breathe', 'Call']);
});

it('keeps a number that is part of the step', () => {
  expect(splitCrisisSteps('10 slow breaths\n1.5 km walk')).toEqual([
    '10 slow breaths',
    '1.5 km walk',
  ]);
});
