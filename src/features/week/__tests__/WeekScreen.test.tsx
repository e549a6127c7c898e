import { DAY_MS } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { buildCardRows } from '@tests/support/cardRows';
import {
  getCurrentRoute,
  navigateTo,
  pressControl,
  waitForServerRows,
} from '@tests/support/launchApp';
import { launchOnSaturday } from '@tests/support/launchOnSaturday';
import { launchRestoringApp, resumeAppAfter } from '@tests/support/phoneStates';

async function openWeek(days, options) {
  const app = await launchOnSaturday({ days, ...options });
  await navigateTo('WeekGrid');
  await screen.findByText('Staying safe');
  return app;
}

it('counts the days that are filled in', async () => {
  await openWeek([{ mood: 1 }, null, { mood: 2, deletedAt: 1 }, { mood: 3 }]);

  expect(screen.getByText('Mar 8 – 14 · 2 of 7 days')).toBeOnTheScreen();
});

it('pulls a card that another phone saved while the app was open', async () => {
  const app = await launchOnSaturday();
  await app.server.seedRows(buildCardRows(app, '2020-03-12', { mood: 2 }));

  await navigateTo('WeekGrid');

  expect(await screen.findByText('Mar 8 – 14 · 1 of 7 days')).toBeOnTheScreen();
});

it('shows the current week after days in the background', async () => {
  const { services } = await openWeek([{ mood: 3 }], { userFields: { therapyDay: 6 } });

  await resumeAppAfter(services, 7 * DAY_MS);

  expect(await screen.findByText(/^Mar 15 – 21/)).toBeOnTheScreen();
});

it('goes back to weeks that launch did not load', async () => {
  await openWeek([{ mood: 5 }, ...Array(14).fill(null)]);

  await pressControl('Previous week');
  await pressControl('Previous week');

  expect(await screen.findByText('Feb 23 – 29 · 1 of 7 days')).toBeOnTheScreen();
});

it('does not go past the current week', async () => {
  await openWeek([]);

  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

it('stays on the current week when the therapy day changes after paging back and forward', async () => {
  await openWeek([]);
  await pressControl('Previous week');
  await pressControl('Next week');

  await pressControl('Therapy day, No set day');
  await pressControl('Tuesday', 'radio');

  expect(await screen.findByText(/^Mar 11 – 17/)).toBeOnTheScreen();
});

describe('with Tuesday as the therapy day', () => {
  async function openWeekEndingOnTuesday() {
    const app = await openWeek([{ mood: 3 }], { subscription: 'active' });
    await pressControl('Therapy day, No set day');
    await pressControl('Tuesday', 'radio');
    return app;
  }

  it('saves the day', async () => {
    const app = await openWeekEndingOnTuesday();

    await waitForServerRows(app, 'users', [{ therapyDay: 2 }]);
  });

  it('ends the week on the coming Tuesday', async () => {
    await openWeekEndingOnTuesday();

    expect(await screen.findByText('Mar 11 – 17 · 1 of 4 days')).toBeOnTheScreen();
  });

  it('exports the week up to today', async () => {
    await openWeekEndingOnTuesday();

    await pressControl('Export PDF');

    expect(getCurrentRoute()).toMatchObject({
      name: 'ExportPdf',
      params: { startDate: '2020-03-11', endDate: '2020-03-14' },
    });
  });
});

it('leads from Export PDF to the paywall without a subscription', async () => {
  await openWeek([{ mood: 3 }]);

  await pressControl('Export PDF');

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'pdfExport' } });
});

it('shows no agenda while a new phone is restoring the week', async () => {
  await launchRestoringApp();

  await navigateTo('WeekGrid');

  expect(await screen.findByText(/^Some of this hasn’t reached this phone/)).toBeOnTheScreen();
  expect(screen.queryByText('Staying safe')).toBeNull();
});
