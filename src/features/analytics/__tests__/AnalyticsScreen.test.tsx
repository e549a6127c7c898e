import { addDays, getMonth } from '@midpath/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { formatDate } from '@/i18n';
import { NO_CARD_ITEMS } from '@dev/sampleData/sampleAccount';
import { buildCardRows, buildRecentCardRows } from '@tests/support/cardRows';
import { getCurrentRoute, launchApp, openTab, pressControl } from '@tests/support/launchApp';
import { failRowReads, launchRestoringApp, relaunchOffline } from '@tests/support/phoneStates';

const MORE_DAYS_MESSAGE = 'Fill in a few more days to see trends.';
const SIX_CARDS = Array(6).fill({ mood: 3 });

/** `days` end today. */
async function openAnalytics(days, accountOptions = { subscription: 'active' }) {
  const app = await launchApp({
    account: { ...accountOptions, buildExtraRows: (context) => buildRecentCardRows(context, days) },
  });
  await openTab('Analytics');
  await screen.findByLabelText(/^Mood, last/);
  return app;
}

describe('the card count', () => {
  it('shows the message and the moods so far under seven cards', async () => {
    await openAnalytics([{ mood: 4 }, { note: 'No mood' }, { mood: 2 }]);

    expect(screen.getByText(MORE_DAYS_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('3.0')).toBeOnTheScreen();
    expect(screen.queryByText('Skills you used')).toBeNull();
  });

  it('leaves out a deleted card', async () => {
    await openAnalytics([{ mood: 1, deletedAt: Date.now() }, ...SIX_CARDS]);

    expect(screen.getByLabelText('So far, 6 of 7 days')).toBeOnTheScreen();
  });

  it('tells a free user how many more cards trends need', async () => {
    await openAnalytics([{ mood: 4 }, { mood: 2 }], {});

    expect(screen.getByText(/trends need 5 more cards/)).toBeOnTheScreen();
  });

  it('includes a card from years before the range', async () => {
    await openAnalytics([{ mood: 1 }, ...Array(1000).fill(null), ...SIX_CARDS]);

    expect(screen.queryByText(MORE_DAYS_MESSAGE)).toBeNull();
  });

  it('stops reading old months once it has found seven cards', async () => {
    const deleteRecentCards = (context) =>
      buildRecentCardRows(context, Array(60).fill({ mood: 1, deletedAt: context.now }));
    const { services, today } = await launchApp({
      account: {
        historyDayCount: 400,
        cardItems: NO_CARD_ITEMS,
        buildExtraRows: deleteRecentCards,
      },
    });
    await relaunchOffline(services);
    const readMonths = [];
    services.plainStorage.beforeRead = (key) =>
      readMonths.push(...(key.match(/\d{4}-\d{2}$/) ?? []));

    await openTab('Analytics');
    await screen.findByLabelText('Mood, last 7 days');

    expect(screen.queryByText(MORE_DAYS_MESSAGE)).toBeNull();
    expect(readMonths).toContain(getMonth(addDays(today, -70)));
    expect(readMonths).not.toContain(getMonth(addDays(today, -200)));
  });
});

describe('the default range', () => {
  it.each([
    [7, 8],
    [30, 14],
  ])('is %d days after %d days of use', async (expectedDayCount, historyDayCount) => {
    await openAnalytics([], { subscription: 'active', historyDayCount });

    expect(screen.getByRole('radio', { name: `${expectedDayCount} days` })).toBeChecked();
  });

  it('is 30 days for a new account with cards from before sign-up', async () => {
    await openAnalytics(SIX_CARDS);

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });
});

describe('the mood chart', () => {
  it('covers the chosen range', async () => {
    await openAnalytics([{ mood: 1 }, ...Array(60).fill(null), ...SIX_CARDS]);

    await pressControl('90 days', 'radio');

    expect(await screen.findByText('7 cards in 90 days')).toBeOnTheScreen();
  });

  it('shows a touched day’s mood and leads to its card', async () => {
    const { today } = await openAnalytics([{ mood: 1 }, ...SIX_CARDS], {});
    const date = addDays(today, -6);
    const chart = screen.getByLabelText('Mood, last 7 days');
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 10, pageX: 60 } });
    fireEvent(chart, 'responderRelease', { nativeEvent: { pageX: 60 } });
    await pressControl(`${formatDate(date, 'long')}, Mood 1, Low`);

    expect(getCurrentRoute()).toMatchObject({ name: 'Card', params: { date } });
  });

  it('lets a screen reader step to an unanswered day', async () => {
    const { today } = await openAnalytics([{ mood: 4 }, null, { mood: 2 }], {});
    const chart = screen.getByLabelText('Mood, last 7 days');

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({
      text: `${formatDate(addDays(today, -1), 'long')}, Not answered`,
    });
  });

  it('has a text summary', async () => {
    await openAnalytics([1, 2, 3, 4].map((mood) => ({ mood })));

    expect(
      screen.getByText(
        'Between 1 and 4 on 4 days. The later days averaged 2.0 higher than the earlier ones.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('incomplete history', () => {
  it('shows no figures while a new phone is restoring', async () => {
    await launchRestoringApp();

    await openTab('Analytics');

    expect(await screen.findByText(/^Some of this hasn’t reached this phone/)).toBeOnTheScreen();
    expect(screen.queryByText('average mood')).toBeNull();
    expect(screen.queryByText(MORE_DAYS_MESSAGE)).toBeNull();
  });

  it('recovers from a failed read on Retry', async () => {
    const { services } = await launchApp({
      account: {
        buildExtraRows: (context) =>
          buildCardRows(context, addDays(context.today, -100), { mood: 2 }),
      },
    });
    await relaunchOffline(services);
    const restoreReads = failRowReads(services);
    await openTab('Analytics');
    await screen.findByText('That didn’t load');
    restoreReads();

    await pressControl('Retry');

    expect(await screen.findByLabelText('So far, 1 of 7 days')).toBeOnTheScreen();
  });
});
