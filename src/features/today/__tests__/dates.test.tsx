import { act, screen } from '@testing-library/react-native';
import {
  launchApp,
  pressControl,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

function launchAt(instant, timeZone, account = {}) {
  return launchApp({
    account,
    configure({ clock }) {
      clock.setNow(instant);
      clock.timeZone = timeZone;
    },
  });
}

it('dates a card saved at 20:25 on 1 January in Chicago 1 January', async () => {
  const app = await launchAt('2026-01-01T20:25:00-06:00', 'America/Chicago');

  await pressControl('Mood 3, Okay', 'radio');

  await waitForServerRows(app, 'diaryEntries', [{ id: '2026-01-01', date: '2026-01-01' }]);
});

it('keeps the date of a card saved in Auckland after travel to Los Angeles', async () => {
  const { services } = await launchAt('2026-03-10T08:00:00+13:00', 'Pacific/Auckland');
  await pressControl('Mood 4, Good', 'radio');
  await screen.findByText('Saved');
  services.clock.timeZone = 'America/Los_Angeles';
  services.clock.setNow('2026-03-11T09:00:00-07:00');

  await restartApp(services);

  expect(screen.getByRole('button', { name: /filled in$/ })).toHaveAccessibleName(
    'Tuesday, March 10, filled in',
  );
});

it('sends the new time zone to the server on return to the foreground', async () => {
  const app = await launchAt('2026-03-10T08:00:00+13:00', 'Pacific/Auckland');
  app.services.clock.timeZone = 'America/Los_Angeles';

  act(() => app.services.lifecycle.setState('active'));

  await waitForServerRows(app, 'users', [{ timezone: 'America/Los_Angeles' }]);
});

it('advances overnight, and leaves a half-typed note on its own date', async () => {
  const app = await launchAt('2026-03-09T23:50:00Z', 'UTC');
  await typeText('Note', 'Half a thou');

  act(() => app.services.lifecycle.setState('background'));
  app.services.clock.setNow('2026-03-10T07:00:00Z');
  act(() => app.services.lifecycle.setState('active'));

  expect(
    await screen.findByRole('button', { name: 'Choose a date, Tuesday, March 10' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  await waitForServerRows(app, 'diaryEntries', [{ date: '2026-03-09', note: 'Half a thou' }]);
});

it('stays on the same card after a short interruption at midnight', async () => {
  const { services } = await launchAt('2026-03-09T23:58:00Z', 'UTC');

  act(() => services.lifecycle.setState('background'));
  services.clock.setNow('2026-03-10T00:01:00Z');
  act(() => services.lifecycle.setState('active'));

  expect(screen.getByRole('button', { name: 'Choose a date, Monday, March 9' })).toBeOnTheScreen();
});

describe('the offer of yesterday’s card', () => {
  it('opens yesterday before 04:00', async () => {
    await launchAt('2026-03-10T03:30:00Z', 'UTC');

    await pressControl(/^Still yesterday for you/);

    expect(
      screen.getByRole('button', { name: 'Choose a date, Monday, March 9' }),
    ).toBeOnTheScreen();
  });

  it('is absent from 04:00', async () => {
    await launchAt('2026-03-10T04:00:00Z', 'UTC');

    expect(screen.queryByText('Still yesterday for you?')).toBeNull();
  });

  it('is absent when yesterday is filled in', async () => {
    await launchAt('2026-03-10T03:30:00Z', 'UTC', { historyDayCount: 1 });

    expect(screen.queryByText('Still yesterday for you?')).toBeNull();
  });
});

describe('the calendar', () => {
  it('does not offer a future date', async () => {
    await launchAt('2026-03-10T12:00:00Z', 'UTC');

    await pressControl(/^Choose a date/);

    expect(screen.getByRole('button', { name: 'Wednesday, March 11' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('marks and opens a card in a month that was not loaded at launch', async () => {
    const { server, uid } = await launchAt('2026-03-10T12:00:00Z', 'UTC', { historyDayCount: 40 });
    await pressControl(/^Choose a date/);

    await pressControl('Previous month');
    await pressControl('Tuesday, February 10, filled in');

    const { mood } = server.readRow(uid, 'diaryEntries', '2026-02-10');
    expect(await screen.findByRole('radio', { name: new RegExp(`^Mood ${mood}`) })).toBeChecked();
  });
});
