import { expect, test } from '@tests/support/browserApp';

test('the dev panel accepts an invite, reads the sent card and assigns as the provider', async ({
  app,
  page,
}) => {
  await app.signIn({ subscription: 'active' });
  await page.setViewportSize({ width: 1000, height: 844 });
  await app.pressControl('Mood 3, Okay', 'radio');
  await app.navigateTo('Sharing');
  await app.pressControl('Add provider');
  await app.pressControl(/^Find and invite them/);
  await app.pressControl('NPI number', 'radio');
  await app.getControl('Their 10-digit NPI', 'textbox').fill('000 000 0014');
  await app.pressControl('Search');
  await app.pressControl(/^Sample Therapist/);
  await app.getControl('Your name', 'textbox').fill('Sample Client');
  await app.pressControl(/^Live link/, 'switch');
  await app.pressControl('Create invite');
  await expect(app.getControl('Email the invite')).toBeVisible();

  await app.pressControl('Accept the pending invite');
  await expect(page.getByText('Accepted.')).toBeVisible();
  await app.pressControl('Send now');
  await expect(page.getByText('Nothing sent yet')).toBeHidden();

  await app.pressControl('Read what is shared');
  await expect(page.getByText(/card: 1, .*"mood":3.*\sjournal: permission-denied/)).toBeVisible();
  await app.pressControl('Assign the PHQ-9');
  await expect(page.getByText(/^Assigned\./)).toBeVisible();
});
