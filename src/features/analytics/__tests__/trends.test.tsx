import { screen } from '@testing-library/react-native';
import { getCurrentRoute, openTab, pressControl } from '@tests/support/launchApp';
import { launchOnSaturday } from '@tests/support/launchOnSaturday';
import { scrollAnalytics } from '@tests/support/scrollAnalytics';

const SIX_CARDS = Array(6).fill({ mood: 3 });

async function openAnalytics(days) {
  await launchOnSaturday({ days, subscription: 'active' });
  await openTab('Analytics');
  await scrollAnalytics();
}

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
    expect(screen.getAllByText('Acted on 1 of 1 day')).toHaveLength(2);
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
