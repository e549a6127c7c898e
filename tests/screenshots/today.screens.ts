import { addDays } from '@midpath/core';
import { NO_CARD_ITEMS } from '@dev/sampleData/sampleAccount';
import { TEST_LOGINS } from '@dev/testLogins';
import { expect, test } from '@tests/support/browserApp';
import { buildRecentCardRows } from '@tests/support/cardRows';

function scrollTo(control, block) {
  return control.evaluate(
    (element, position) => element.scrollIntoView({ block: position }),
    block,
  );
}

test('filling in a card', async ({ app, page }) => {
  await app.signIn(TEST_LOGINS.subscriber);
  for (const name of ['Wise Mind', 'TIPP']) {
    await app.pressControl(`${name}, not rated`);
    await app.pressControl(/^5,/, 'radio');
  }
  for (const name of [
    'Medication as prescribed, Yes',
    'Joy, 4 of 5',
    'Anger, 1 of 5',
    'Sadness, 3 of 5',
    'Acted on any? No',
    'Self-harm, 2 of 5',
    'Suicide, 0 of 5',
    'Mood 3, Okay',
  ])
    await app.pressControl(name, 'radio');
  await expect(page.getByText(/^Restoring your history/)).toBeHidden();
  await scrollTo(app.getControl('Right now'), 'end');
  await app.captureScreen('today');
  await app.captureScreen('today-whole-card', { height: 2350 });

  await app.pressControl('Sleep, half an hour more');
  await scrollTo(app.getControl('Rest are 0, Emotions'), 'start');
  await app.captureScreen('today-lower-half');

  await scrollTo(app.getControl('Right now'), 'end');
  await app.pressControl('Suicide, 4 of 5', 'radio');
  await app.captureScreen('today-help-bar');

  await app.pressControl('Acted on any? Yes', 'radio');
  await app.pressControl('Alcohol or drugs, acted on it', 'radio');
  await app.pressControl('Alcohol or drugs, one more');
  await scrollTo(app.getControl('Alcohol or drugs, acted on it', 'radio'), 'center');
  await app.captureScreen('today-acted');

  await app.pressControl('Save card');
  await expect(page.getByRole('heading', { name: 'Card saved' })).toBeVisible();
  await app.captureScreen('today-summary');
  await app.pressControl('Done');

  await app.pressControl('Suicide, acted on it', 'radio');
  await app.captureScreen('today-emergency');
});

test('the sheets of a card', async ({ app }) => {
  await app.signIn({ historyDayCount: 20 });
  await app.pressControl(/^Choose a date/);
  await app.captureScreen('today-calendar');
  await app.pressControl('Close');

  await app.pressControl('Another skill');
  await app.captureScreen('today-another-skill');
  await app.pressControl(/^Observe/);
  await app.captureScreen('today-skill-rating');
});

test('a changed item and an invalid number', async ({ app }) => {
  const days = [{ activities: { medication: { label: 'Vitamins', value: 1 } } }];
  await app.signIn({ buildExtraRows: (context) => buildRecentCardRows(context, days) });
  await app.getControl('Walk, minutes', 'textbox').fill('1500');
  await scrollTo(app.getControl('Walk, minutes', 'textbox'), 'center');
  await app.captureScreen('today-invalid-number');
});

test('after midnight', async ({ app, page }) => {
  await app.signIn({ historyDayCount: 3 });
  await app.pressControl('Mood 3, Okay', 'radio');
  await page.clock.setSystemTime(await page.evaluate(() => new Date().setHours(24, 30)));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.getControl(/^It’s past midnight/)).toBeVisible();
  await app.captureScreen('today-after-midnight');
});

test('an empty card, offline', async ({ app, page }) => {
  await app.signIn({ cardItems: NO_CARD_ITEMS });
  await app.setOnline(false);
  await expect(page.getByText(/^You’re offline/)).toBeVisible();
  await app.captureScreen('today-empty-offline');
  await app.pressControl('Choose targets');
  await app.captureScreen('today-starter-targets');
});

test('deleting a card', async ({ app, page }) => {
  const { today } = await app.signIn({ historyDayCount: 3 });
  await app.navigateTo('RecentlyDeleted');
  await app.captureScreen('recently-deleted-empty');
  await app.pressControl('Back');

  await app.navigateTo('Card', { date: addDays(today, -1) });
  await app.captureScreen('card-past');
  await app.pressControl('Delete this card');
  await expect(page.getByText('This card was deleted')).toBeVisible();
  await app.captureScreen('card-deleted');
  await app.pressControl('Start a new card');
  await app.captureScreen('card-replace-dialog');
  await app.pressControl('Cancel');
  await app.navigateTo('RecentlyDeleted');
  await app.captureScreen('recently-deleted');
});
