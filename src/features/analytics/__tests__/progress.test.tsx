import { fireEvent, screen } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { getCurrentRoute, openTab, pressControl } from '@tests/support/launchApp';
import { launchOnSaturday } from '@tests/support/launchOnSaturday';
import { scrollAnalytics } from '@tests/support/scrollAnalytics';

function buildDays(dayCount, mood, urge) {
  return Array(dayCount).fill({ mood, targets: { 'self-harm': urge } });
}

/** Four hard weeks, a week without cards, and four better weeks. */
const TREATMENT_DAYS = [
  ...buildDays(6, 1, { rating: 5, acted: true }),
  ...buildDays(22, 1, { rating: 3, acted: false }),
  ...Array(7).fill(null),
  ...buildDays(27, 3, { rating: 1, acted: false }),
  ...buildDays(1, 3, { rating: 2, acted: true }),
];

async function openRange(rangeName, options) {
  await launchOnSaturday({ days: TREATMENT_DAYS, subscription: 'active', ...options });
  await openTab('Analytics');
  await pressControl(rangeName, 'radio');
  await scrollAnalytics();
}

describe('"Since I started"', () => {
  it('starts at the first card made in Midpath', async () => {
    await openRange('Since I started', {
      days: [{ mood: 2, isImported: true }, ...TREATMENT_DAYS],
    });

    expect(await screen.findByText('From Jan 12, 2020')).toBeOnTheScreen();
  });

  it('starts at the date that the user sets', async () => {
    await openRange('Since I started');

    await pressControl('Change date');
    await pressControl('Friday, January 31');

    expect(await screen.findByText('37 cards in 44 days')).toBeOnTheScreen();
  });
});

describe('a weekly chart', () => {
  it('has a gap for a week without cards', async () => {
    await openRange('90 days', { days: [...TREATMENT_DAYS, ...Array(7).fill(null)] });
    const chart = await screen.findByLabelText('Mood, last 90 days');

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(chart).toHaveAccessibilityValue({ text: /^Mar\s8\s– 14, Not answered$/ });
  });

  it('opens the selected week', async () => {
    await openRange('Year');

    await pressControl('Mar 8 – 14, Average 3.0 (3 to 3)');

    expect(getCurrentRoute()).toMatchObject({ name: 'WeekGrid', params: { date: '2020-03-14' } });
  });
});

describe('"Then and now"', () => {
  it.each([
    [TREATMENT_DAYS, /^Self-harm, Days acted on\s6 of 28 then, 1 of 28 now, from 6 to 1$/],
    [
      [...TREATMENT_DAYS].reverse(),
      /^Self-harm, Days acted on\s1 of 28 then, 6 of 28 now, from 1 to 6$/,
    ],
  ])('states change %# with its answered days', async (days, expected) => {
    await openRange('Since I started', { days });

    expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
  });

  it('has the first and the latest score of an assessment', async () => {
    const buildResponseRow = (context, date, total) =>
      buildSeedRow(context, 'assessmentResponses', date, {
        assessmentId: 'phq-9',
        date,
        total,
        completedAt: Date.parse(date),
      });

    await openRange('Since I started', {
      buildOtherRows: (context) => [
        buildResponseRow(context, '2020-01-13', 19),
        buildResponseRow(context, '2020-03-10', 11),
      ],
    });

    expect(
      await screen.findByLabelText(/^PHQ-9.*Jan 13, 2020 – Mar 10, 2020, from 19 to 11$/s),
    ).toBeOnTheScreen();
  });
});

describe('cards on which no urge is answered', () => {
  it.each([
    'Days acted on: not enough answers to compare',
    'No urge was rated in these days.',
    'No ratings in these days.',
  ])('show "%s"', async (expectedText) => {
    await openRange('Since I started', { days: Array(56).fill({ mood: 4 }) });

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });
});

it('shows a comparison as two averages with their day counts', async () => {
  const days = [...'0110100110010110'].map((digit) => ({
    activities: { sleep: { value: digit === '0' ? 300 : 390 } },
    targets: { 'self-harm': { rating: digit === '0' ? 4 : 1 } },
  }));

  await openRange('30 days', { days });

  expect(await screen.findByLabelText('Under 6.5 h, average 4.0 · 8 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('6.5 h or more, average 1.0 · 8 days')).toBeOnTheScreen();
});

it('counts a toggle’s No apart from its unanswered days', async () => {
  const days = [1, 1, 0, null, null, null, null].map((value) => ({
    mood: 3,
    activities: { medication: { value } },
  }));

  await openRange('7 days', { days });

  expect(
    await screen.findByLabelText('Took medication, Yes on 2 days · No on 1 day'),
  ).toBeOnTheScreen();
});
