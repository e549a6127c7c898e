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

describe('a subscriber’s trends', () => {
  const days = [
    ...SIX_CARDS,
    {
      skills: { stop: { rating: 4 }, 'self-soothe': { rating: 7 } },
      activities: { walk: { value: 20 } },
    },
    {
      skills: { stop: { rating: 5 } },
      targets: { shame: { rating: 2 }, 'self-harm': { rating: 5, acted: true } },
      activities: { walk: { value: 40 } },
    },
  ];

  it('lead from a skill’s frequency to its page', async () => {
    await openAnalytics(days);

    await pressControl('STOP, 2 days · helped on 1');

    expect(getCurrentRoute()).toMatchObject({ name: 'SkillDetail', params: { skillId: 'stop' } });
  });

  it('group skill use by module', async () => {
    await openAnalytics(days);

    await pressControl('By module');

    expect(screen.getByLabelText('Distress tolerance, 3 uses · 2 helped')).toBeOnTheScreen();
  });

  it('start with the safety-related target and its acted days', async () => {
    await openAnalytics(days);

    expect(screen.getByLabelText('Self-harm, last 30 days')).toHaveAccessibilityValue({
      text: /5 of 5, acted$/,
    });
    expect(screen.getAllByText('Acted on 1 of 1 day answered')).toHaveLength(2);
  });

  it('chart the chosen target', async () => {
    await openAnalytics(days);

    await pressControl('Shame', 'radio');

    expect(screen.getByLabelText('Shame, last 30 days')).toHaveAccessibilityValue({
      text: /2 of 5$/,
    });
  });

  it('give an activity’s days and average minutes', async () => {
    await openAnalytics(days);

    expect(screen.getByLabelText('Walk, 2 days · 30 min on average')).toBeOnTheScreen();
  });
});

describe('correlations', () => {
  const MOODS = [1, 2, 3, 4, 2, 3, 1, 4, 5, 2, 3, 0, 4, 3];

  function openWithRatings(ratings) {
    return openAnalytics(
      ratings.map((rating, index) => ({ mood: MOODS[index], skills: { stop: { rating } } })),
    );
  }

  it('say how many more days they need', async () => {
    await openWithRatings([0, 5, 5, 0, 0, 0, 0, 5, 5]);

    expect(
      screen.getByText('Links need 14 days with a mood. 5 more days to go.'),
    ).toBeOnTheScreen();
  });

  it('show an uncertain link as an early sign, with the note on cause', async () => {
    await openWithRatings([0, 5, 5, 0, 0, 0, 0, 5, 5, 0, 5, 0, 0, 0]);

    expect(screen.getByText('STOP goes with better mood')).toBeOnTheScreen();
    expect(screen.getByText('Linked')).toBeOnTheScreen();
    expect(screen.getByText('An early sign · r = 0.42 over 14 days')).toBeOnTheScreen();
    expect(screen.getByText(/^Correlation does not imply cause/)).toBeOnTheScreen();
  });

  it('do not blame a skill for a negative link', async () => {
    await openWithRatings([5, 5, 0, 0, 5, 0, 5, 0, 0, 0, 0, 7, 0, 0]);

    expect(screen.getByText('STOP comes up on harder days')).toBeOnTheScreen();
    expect(screen.getByText(/^People reach for skills most/)).toBeOnTheScreen();
  });

  it('do not label a weak correlation as linked', async () => {
    await openWithRatings([5, 0, 0, 5, 0, 0, 0, 0, 0, 5, 5, 0, 0, 5]);

    expect(screen.getByText('No clear link · r = −0.02 over 14 days')).toBeOnTheScreen();
    expect(screen.queryByText('Linked')).toBeNull();
  });

  it('leave out a skill that was never used', async () => {
    await openWithRatings(MOODS.map((mood) => Math.floor(mood / 2)));

    expect(screen.getByText(/^Use a skill on 3 days/)).toBeOnTheScreen();
  });

  it('show no r without variance', async () => {
    await openWithRatings(Array(14).fill(5));

    expect(screen.getByText('Not enough days or variation to compare')).toBeOnTheScreen();
    expect(screen.queryByText(/^r = /)).toBeNull();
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
