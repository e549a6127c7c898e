import { buildAffirmationScheduleRow, buildReminderRow } from '@dev/reminders/sampleRows';
import { expect, test } from '@tests/support/browserApp';

test('a subscriber’s reminders', async ({ app, page }) => {
  await app.signIn({
    subscription: 'active',
    buildExtraRows: (context) => [
      buildReminderRow(context, 'evening'),
      buildReminderRow(context, 'morning', {
        type: 'meditation',
        time: '07:30',
        days: [1, 2, 3, 4, 5],
      }),
      buildReminderRow(context, 'walk', {
        type: 'custom',
        time: '12:45',
        days: [1, 4],
        message: 'Take ten minutes outside before the afternoon starts',
        enabled: false,
      }),
      buildAffirmationScheduleRow(context, { perDay: 2, quietDays: [0] }),
    ],
  });
  await page.evaluate(() => (midpathDev.services.push.hasExactAlarmSetting = true));
  await app.navigateTo('Reminders');
  await app.captureScreen('reminders');
  await app.pressControl(/^Therapy/, 'switch');
  await app.captureScreen('reminders-whole', { height: 1300 });

  await app.pressControl(/^Edit Take ten minutes/);
  await app.captureScreen('reminder-editor');
  await app.pressControl('Close');

  await page.evaluate(() => midpathDev.services.push.setPermission('denied'));
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await app.captureScreen('reminders-permission-denied');
});

test('a free user’s first reminder', async ({ app }) => {
  await app.signIn();
  await app.navigateTo('Reminders');
  await app.captureScreen('reminders-empty');
  await app.pressControl('Add reminder');
  await app.captureScreen('reminder-editor-free');
});
