import { addDays, MAX_CARD_SECTION_ITEM_COUNT } from '@midpath/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NO_CARD_ITEMS } from '@dev/sampleData/sampleAccount';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressControl,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

async function openSection(section, account = {}) {
  const app = await launchApp({ account });
  await navigateTo('CustomizeCard', { section });
  return app;
}

async function renameItem(label, newLabel) {
  await pressControl(`Edit ${label}`);
  await typeText('Name', newLabel);
  await pressControl('Save');
}

it('adds a subscriber’s activity at the end of the section', async () => {
  await openSection('activities', { subscription: 'active' });

  await pressControl('Add an activity');
  await pressControl('Write my own');
  await typeText('Name', ' Yoga ');
  await pressControl('Add');
  await pressControl('Add to my card');

  await screen.findByLabelText('Reorder Yoga');
  expect(screen.getAllByLabelText(/^Reorder/).at(-1)).toHaveAccessibleName('Reorder Yoga');
});

it.each([
  [/^Anxiety/, 'checkbox'],
  ['Write my own', 'button'],
])('leads from %s to the paywall after expiry', async (name, role) => {
  await openSection('targets', { subscription: 'expired' });
  await pressControl('Add a target');

  await pressControl(name, role);

  expect(getCurrentRoute().name).toBe('Paywall');
});

it('adds a built-in target as one of a free user’s starter items', async () => {
  const app = await openSection('targets');

  await pressControl('Add a target');
  await pressControl(/^Anxiety/, 'checkbox');
  await pressControl('Add to my card');

  await waitForServerRows(app, 'targets', [{ id: 'anxiety', order: 2 }, {}, {}]);
  await waitForServerRows(app, 'users', [{ starterTargetIds: ['anxiety'] }]);
});

it('adds the standard card without duplicating an own item', async () => {
  const targets = [
    { id: 'own', label: 'Suicidal thoughts', kind: 'thought', isSafetyRelated: true },
  ];
  await openSection('targets', {
    cardItems: { ...NO_CARD_ITEMS, targets },
    subscription: 'expired',
  });

  await pressControl(/^Add the standard card/);
  await pressControl('Add to my card');

  expect(screen.getAllByLabelText(/^Reorder/)).toHaveLength(10);
  expect(screen.queryByText('Suicide')).toBeNull();
});

it('changes an activity to hours', async () => {
  const app = await openSection('activities');

  await pressControl('Edit Walk');
  await pressControl('Hours', 'radio');
  await pressControl('Save');

  await waitForServerRows(app, 'activities', [{}, { unit: 'minutes', displayUnit: 'hours' }]);
});

describe.each([
  {
    section: 'targets',
    id: 'joy',
    fields: { label: 'Joy', kind: 'sensation', isSafetyRelated: false },
  },
  { section: 'activities', id: 'sleep', fields: { label: 'Sleep', unit: 'cycles' } },
])('a row of $section from a later release', ({ section, id, fields }) => {
  const buildExtraRows = (context) => [
    buildSeedRow(context, section, id, { ...fields, active: true, order: 0 }),
  ];

  it('is named in an update notice, without controls', async () => {
    await openSection(section, { buildExtraRows });

    expect(
      screen.getByText(new RegExp(`^A newer Midpath made “${fields.label}”`)),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText(`Edit ${fields.label}`)).toBeNull();
  });

  it('is unchanged by adding the standard card', async () => {
    const app = await openSection(section, { buildExtraRows });
    const initialRow = app.server.readRow(app.uid, section, id);

    await pressControl(/^Add the standard card/);
    await pressControl('Add to my card');

    await waitForServerRows(app, 'targets', Array(10).fill({}));
    expect(app.server.readRow(app.uid, section, id)).toEqual(initialRow);
  });
});

it('renames an item after expiry', async () => {
  const app = await openSection('targets', { subscription: 'expired' });

  await renameItem('Shame', 'Guilt');

  await waitForServerRows(app, 'targets', [{ label: 'Self-harm' }, { label: 'Guilt' }]);
});

it.each([
  ['an empty', '', 'Please fill this in.'],
  ['a whitespace-only', '  ', 'Please fill this in.'],
  ['a duplicate', 'SELF-HARM ', 'You already have one with this name.'],
  ['an over-long', 'a'.repeat(61), 'That’s 61 characters. The most is 60.'],
])('explains %s label and keeps the input', async (_name, label, message) => {
  await openSection('targets');

  await renameItem('Shame', label);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name').props.value).toBe(label);
});

it('keeps a renamed and deactivated target on past cards under its recorded label', async () => {
  const { today } = await openSection('targets', { historyDayCount: 1 });
  await renameItem('Shame', 'Guilt');
  await pressControl('Take Guilt off my card');

  await navigateTo('Card', { date: addDays(today, -1) });

  expect(await screen.findByText('Shame')).toBeOnTheScreen();
});

it('takes a deactivated skill off today’s card', async () => {
  await openSection('targets');
  await pressControl('Skills', 'radio');

  await pressControl('Take STOP off my card');
  await pressControl('Back');

  expect(screen.getByText('Wise Mind')).toBeOnTheScreen();
  expect(screen.queryByText('STOP')).toBeNull();
});

it('reactivates an item without a subscription, at the end of the section', async () => {
  const app = await openSection('targets');
  await pressControl('Take Self-harm off my card');

  await pressControl('Put Self-harm back on my card');

  await waitForServerRows(app, 'targets', [{ active: true, order: 2 }, { order: 1 }]);
});

it('reorders with a screen reader’s move action', async () => {
  const app = await openSection('targets');

  await act(async () =>
    fireEvent(screen.getByLabelText('Reorder Shame'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    }),
  );

  await waitForServerRows(app, 'targets', [
    { label: 'Self-harm', order: 1 },
    { label: 'Shame', order: 0 },
  ]);
});

it('refuses a new item in a full section', async () => {
  const activities = Array.from({ length: MAX_CARD_SECTION_ITEM_COUNT }, (_, index) => ({
    id: `activity-${index}`,
    label: `Activity ${index}`,
    unit: 'toggle',
  }));
  const cardItems = { ...NO_CARD_ITEMS, activities };
  await openSection('activities', { subscription: 'active', cardItems });

  await pressControl('Add an activity');

  expect(screen.getByText(/^This section has room for 75/)).toBeOnTheScreen();
});
