import { buildSeedRow } from '@dev/sampleData/seedRow';
import { expect, test } from '@tests/support/browserApp';
import { buildCardRows } from '@tests/support/cardRows';

/** Signs in to an account that has one row of `collection` for each of `fieldSets`. */
function signInWithRows(app, collection, fieldSets) {
  return app.signIn({
    buildExtraRows: (context) =>
      fieldSets.map((fields, index) => buildSeedRow(context, collection, `row-${index}`, fields)),
  });
}

test('items over the starter allowance', async ({ app, page }) => {
  const labels = ['Checking my phone at night', 'Loneliness'];
  await signInWithRows(
    app,
    'unmergedTexts',
    labels.map((text) => ({ source: 'targets', sourceDate: null, text, isHtml: false })),
  );
  await expect(page.getByText('2 items didn’t fit on your card')).toBeVisible();
  await app.captureScreen('status-excess-items');
});

test('a note that two phones wrote', async ({ app }) => {
  const note = 'I used STOP before the phone call.\n\nWent for a walk after dinner.';
  await app.signIn({
    buildExtraRows: (context) =>
      buildCardRows(context, context.today, { note, hasMergedText: true }),
  });
  await app.scrollToText(/^This was also written on another phone/);
  await app.captureScreen('today-merged-note');
});

test('a text that a merge had no room for', async ({ app }) => {
  const text = 'A long day. I used STOP before the phone call, and it helped a little.\n\n';
  await signInWithRows(app, 'unmergedTexts', [
    { source: 'journalEntries', sourceDate: null, text: text.repeat(12), isHtml: false },
  ]);
  await expect(app.getControl('Read it')).toBeVisible();
  await app.captureScreen('status-unmerged-text');
  await app.pressControl('Read it');
  await app.captureScreen('status-unmerged-text-sheet');
});

test('a target from a later release', async ({ app, page }) => {
  await signInWithRows(app, 'targets', [
    { kind: 'sensation', label: 'Tight chest', isSafetyRelated: false, active: true, order: 9 },
  ]);
  await expect(page.getByText('This needs an update')).toBeVisible();
  await app.captureScreen('status-update-needed');
});
