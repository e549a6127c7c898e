import { SAMPLE_THERAPIST } from '@dev/sharing/sampleProviders';
import { buildSampleGrantRow } from '@dev/sharing/sampleRows';
import { expect, test } from '@tests/support/browserApp';

/** The wide viewport shows the dev panel, which acts as the sample therapist. */
async function signInBesideDevPanel(app, grant) {
  await app.signIn({
    subscription: 'active',
    buildExtraRows: (context) =>
      grant ? [buildSampleGrantRow(context, SAMPLE_THERAPIST, grant)] : [],
  });
  await app.page.setViewportSize({ width: 1000, height: 844 });
}

test('an invite turns into sharing when the provider accepts it', async ({ app, page }) => {
  await signInBesideDevPanel(app);
  await app.navigateTo('Sharing');
  await app.pressControl('Add provider');
  await app.pressControl(/^Find and invite them/);
  await app.pressControl('NPI number', 'radio');
  await app.getControl('Their 10-digit NPI', 'textbox').fill('000 000 0014');
  await app.pressControl('Search');
  await app.pressControl(/^Sample Therapist/);
  await app.getControl('Your name', 'textbox').fill('Sample Client');
  await app.pressControl('Create invite');
  await app.getControl('Email the invite').waitFor();

  await app.pressControl('Accept the pending invite');

  await expect(page.getByText(/^Sharing since/)).toBeVisible();
});

test('the provider reads a card after "Send now"', async ({ app, page }) => {
  await signInBesideDevPanel(app, { live: false });
  await app.pressControl('Mood 3, Okay', 'radio');
  await app.navigateTo('Provider', { providerId: SAMPLE_THERAPIST.id });
  await app.pressControl('Send now');
  await page.getByText('Up to date').waitFor();

  await app.pressControl('Read what is shared');

  await expect(page.getByText(/card: 1, .*"mood":3/)).toBeVisible();
});

test('the provider is refused a scope that is off', async ({ app, page }) => {
  await signInBesideDevPanel(app, {});

  await app.pressControl('Read what is shared');

  await expect(page.getByText(/journal: permission-denied/)).toBeVisible();
});

test('a new assignment shows when Assessments opens', async ({ app, page }) => {
  await signInBesideDevPanel(app, {});
  await app.pressControl('Assign the PHQ-9');
  await page.getByText(/^Assigned\./).waitFor();

  await app.navigateTo('Assessments');

  await expect(app.getControl(/Asked for by Sample Therapist/)).toBeVisible();
});
