import { listDayItems } from '../dayItems';

const WALK = { id: 'walk', label: 'Walk', unit: 'minutes', displayUnit: null };

it.each([{ label: 'Run' }, { unit: 'toggle' }])(
  'shows an answer as recorded after the change %j',
  (changes) => {
    const changedItem = { ...WALK, ...changes };

    expect(listDayItems([changedItem], [{ item: WALK, isAnswered: true }])).toEqual([
      { item: WALK, status: 'active', changedItem },
    ]);
  },
);

it('shows the changed item once the answer is cleared', () => {
  const run = { ...WALK, label: 'Run' };

  expect(listDayItems([run], [{ item: WALK, isAnswered: false }])).toEqual([
    { item: run, status: 'active' },
  ]);
});

it('applies a new display unit to an existing answer', () => {
  const walkInHours = { ...WALK, displayUnit: 'hours' };

  expect(listDayItems([walkInHours], [{ item: WALK, isAnswered: true }])).toEqual([
    { item: walkInHours, status: 'active' },
  ]);
});

it('lists an answered item that is not active after the active ones', () => {
  const yoga = { ...WALK, id: 'yoga', label: 'Yoga' };

  expect(listDayItems([yoga], [{ item: WALK, isAnswered: true }])).toEqual([
    { item: yoga, status: 'active' },
    { item: WALK, status: 'answered' },
  ]);
});
