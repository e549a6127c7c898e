import { collectionGroup, getDocs, query, where } from 'firebase/firestore/lite';
import { expect, test } from '@tests/support/browserApp';
import { createEmailAddress, readSignInCode } from '@tests/support/mailbox';

test('a new user goes from the emailed code to a card on the server', async ({ app, page }) => {
  const email = createEmailAddress();
  const note = `First card of ${email}`;
  await app.open();

  await app.pressControl('Continue with email');
  await app.getControl('Email', 'textbox').fill(email);
  await app.pressControl('Send code');
  await app.getControl('Code', 'textbox').fill(await readSignInCode(email));
  await app.pressControl('Use the standard card');
  await app.pressControl(/^Wise Mind/, 'checkbox');
  await app.pressControl('Continue');
  await app.pressControl('Skip');
  await app.pressControl('Open my card');
  await app.pressControl('Mood 3, Okay', 'radio');
  await app.pressControl('Shame, 2 of 5', 'radio');
  await app.getControl('Note', 'textbox').fill(note);
  await app.pressControl('Save card');

  await expect(page.getByRole('heading', { name: 'Card saved' })).toBeVisible();
  const entries = query(
    collectionGroup(app.server.adminFirestore, 'diaryEntries'),
    where('note', '==', note),
  );
  await expect
    .poll(async () => (await getDocs(entries)).docs.map((entry) => entry.get('mood')))
    .toEqual([3]);
});

test('a card filled in offline is stored encrypted and syncs on reconnect', async ({
  app,
  page,
  context,
}) => {
  const { uid } = await app.signIn();
  await context.setOffline(true);
  await expect(page.getByText(/^You’re offline/)).toBeVisible();

  await app.getControl('Note', 'textbox').fill('A private thought');
  await app.pressControl('Save card');
  await app.pressControl('Done');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('private thought');
  await context.setOffline(false);

  await expect
    .poll(() => app.server.listRows(uid, 'diaryEntries'))
    .toMatchObject([{ note: 'A private thought' }]);
});

test('a reload stays signed in and shows the saved card', async ({ app, page }) => {
  await app.signIn();
  await app.pressControl('Mood 4, Good', 'radio');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.goto('/');

  await expect(app.getControl('Mood 4, Good', 'radio')).toBeChecked();
});
