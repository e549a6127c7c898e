import { addDays } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { formatDate } from '@/i18n';
import { buildRecentCardRows } from '@tests/support/cardRows';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import {
  getCurrentRoute,
  launchApp,
  openTab,
  pressControl,
  waitForServerRows,
} from '@tests/support/launchApp';

const server = new EmulatorServer();

it('check 3: analytics shows 4 for yesterday after its mood is changed from 2 to 4', async () => {
  const app = await launchApp({
    server,
    account: { buildExtraRows: (context) => buildRecentCardRows(context, [{ mood: 2 }, null]) },
  });
  const yesterday = addDays(app.today, -1);
  const yesterdayName = formatDate(yesterday, 'long');
  await openTab('Analytics');
  await screen.findByRole('button', { name: `${yesterdayName}, Mood 2, A bit low` });

  await openTab('Today');
  await pressControl(`${yesterdayName}, filled in`);
  await pressControl('Mood 4, Good', 'radio');
  await openTab('Analytics');

  expect(
    await screen.findByRole('button', { name: `${yesterdayName}, Mood 4, Good` }),
  ).toBeOnTheScreen();
  await waitForServerRows(app, 'diaryEntries', [{ date: yesterday, mood: 4 }]);
});

it('check 12: an expired subscription shows only the 7-day mood line, with an upgrade prompt', async () => {
  await launchApp({ server, account: { historyDayCount: 20, subscription: 'expired' } });

  await openTab('Analytics');

  expect(await screen.findByLabelText(/, last \d+ days$/)).toHaveAccessibleName(
    'Mood, last 7 days',
  );
  expect(screen.queryByRole('radio')).toBeNull();
  expect(
    screen.queryByRole('heading', {
      name: /Skills you used|Targets|Activities|Links with your mood/,
    }),
  ).toBeNull();
  await pressControl('Upgrade to see all trends');
  expect(getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: { feature: 'advancedAnalytics' },
  });
});
