import { DAY_MS, HOUR_MS } from '@midpath/core';
import { getLocalAddress } from '@dev/ports';
import { STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { signInAsProvider } from '@dev/sharing/PortalClient';
import {
  SAMPLE_CLINIC,
  SAMPLE_COUNSELOR,
  SAMPLE_PSYCHIATRIST,
  SAMPLE_THERAPIST,
} from '@dev/sharing/sampleProviders';
import { buildSampleGrantRow } from '@dev/sharing/sampleRows';
import { expect, test } from '@tests/support/browserApp';

function buildCareTeamRows(context) {
  return [
    buildSampleGrantRow(context, SAMPLE_THERAPIST, {
      scopes: { card: true, journal: false, assessments: true, analytics: false },
    }),
    buildSampleGrantRow(context, SAMPLE_PSYCHIATRIST, {
      live: false,
      sentAt: { card: context.now - 50 * HOUR_MS },
    }),
    buildSampleGrantRow(context, SAMPLE_CLINIC, {
      status: 'pending',
      invite: { code: 'ABCDE12345', expiresAt: context.now - DAY_MS, message: '' },
    }),
    buildSampleGrantRow(context, SAMPLE_COUNSELOR, {
      status: 'revoked',
      endReason: 'inviteCancelled',
    }),
  ];
}

function waitForText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

test('adding a provider by code', async ({ app, page }) => {
  const portal = await signInAsProvider(getLocalAddress(), SAMPLE_THERAPIST);
  const { code } = await portal.callFunction('createProviderCode', null);
  await app.signIn({ subscription: 'active' });
  await app.navigateTo('Sharing');
  await app.captureScreen('sharing-empty');

  await app.pressControl('Add provider');
  await app.getControl('Invite code', 'textbox').fill('ABCDE-12345');
  await app.pressControl('Continue');
  await waitForText(page, /^That code doesn’t work/);
  await app.captureScreen('sharing-add');

  await app.getControl('Invite code', 'textbox').fill(code);
  await app.pressControl('Continue');
  await app.getControl('Your name', 'textbox').fill('Sample Client');
  await app.captureScreen('sharing-confirm');

  await app.pressControl('Start sharing');
  await app.pressControl(/^See what they see/);
  await waitForText(page, 'Nothing here yet');
  await app.captureScreen('sharing-preview-empty');
});

test('inviting a provider from the registry', async ({ app, page }) => {
  await app.signIn({ subscription: 'active' });
  await app.navigateTo('Sharing');
  await app.navigateTo('FindProvider');
  await app.getControl('Last name', 'textbox').fill('Outage');
  await app.pressControl('Search');
  await waitForText(page, /^The provider registry isn’t answering/);
  await app.captureScreen('sharing-search');

  await app.getControl('Last name', 'textbox').fill('Sample');
  await app.pressControl('Search');
  await waitForText(page, '3 matches');
  await app.captureScreen('sharing-search-results');

  await app.pressControl(/^Sample Psychiatrist/);
  await app.getControl('Your name', 'textbox').fill('Sample Client');
  await app.pressControl('Create invite');
  await expect(app.getControl('Email the invite')).toBeVisible();
  await app.captureScreen('sharing-invite');
  await app.pressControl('Email the invite');
  await app.captureScreen('sharing-invite-mail');
});

test('managing a care team', async ({ app, page }) => {
  await app.signIn({
    subscription: 'active',
    historyDayCount: 12,
    hasWriting: true,
    buildExtraRows: buildCareTeamRows,
  });
  await app.navigateTo('Sharing');
  await app.captureScreen('sharing');

  await app.pressControl(/^Sample Psychiatrist/);
  await waitForText(page, 'Needs sending');
  await app.captureScreen('sharing-send-now');
  await app.pressControl('Back');
  await app.pressControl(/^Sample DBT Clinic/);
  await app.captureScreen('sharing-invite-expired');
  await app.pressControl('Back');
  await app.pressControl(/^Sample Therapist/);
  await app.captureScreen('sharing-provider');
  await app.pressControl(/^Journal/, 'switch');
  await waitForText(page, '3 existing journal entries');
  await app.captureScreen('sharing-widen');
  await app.pressControl('Not now');

  await app.setOnline(false);
  await app.pressControl(/^Diary card/, 'switch');
  await app.captureScreen('sharing-offline');
  await app.pressControl('Close');
  await app.pressControl('Stop sharing');
  await app.pressControl('Yes, stop sharing');
  await app.captureScreen('sharing-revoke-offline');

  await app.setOnline(true);
  await app.pressControl('Yes, stop sharing');
  await waitForText(page, 'Sharing has stopped');
  await app.captureScreen('sharing-revoked');
});

test('a request for an assessment that is not shared', async ({ app, page }) => {
  await app.signIn({
    subscription: 'active',
    buildExtraRows: (context) => [
      buildSampleGrantRow(context, SAMPLE_THERAPIST),
      buildSeedRow(context, 'assessmentAssignments', 'assignment', {
        assessmentId: 'phq-9',
        providerId: SAMPLE_THERAPIST.id,
        providerName: SAMPLE_THERAPIST.name,
      }),
    ],
  });
  await app.navigateTo('Assessments');
  await app.pressControl(/Asked for by/);
  await app.captureScreen('sharing-assessment-offer');

  await page.route('**/changeShareSetting', (route) => route.abort());
  await app.pressControl('Share assessments');
  await app.pressControl('Yes, share');
  await waitForText(page, 'We couldn’t confirm that');
  await app.captureScreen('sharing-widen-failed');
  await app.navigateTo('Provider', { providerId: SAMPLE_THERAPIST.id });
  await app.captureScreen('sharing-unconfirmed');
});

test('the end of a subscription', async ({ app, page }) => {
  const buildEntitlementRow = (context, remainingMs) =>
    buildSeedRow(context, 'entitlements', 'current', {
      plan: 'month',
      active: remainingMs > 0,
      expiresAt: context.now + remainingMs,
      willRenew: false,
      store: 'appStore',
    });
  const context = await app.signIn({
    buildExtraRows: (seed) => [
      buildSampleGrantRow(seed, SAMPLE_THERAPIST),
      buildEntitlementRow(seed, 5 * DAY_MS),
    ],
  });
  await app.navigateTo('Sharing');
  await app.captureScreen('sharing-ending');

  await app.server.seedRows([buildEntitlementRow(context, -HOUR_MS)]);
  await app.pressControl(/^Sample Therapist/);
  await waitForText(page, 'Sharing is paused');
  await app.captureScreen('sharing-provider-paused');
  await app.pressControl('Back');
  await app.captureScreen('sharing-paused');
});

test('seeing what a provider sees', async ({ app, page }) => {
  const scopes = { card: true, journal: true, assessments: true, analytics: true };
  await app.signIn({
    subscription: 'active',
    cardItems: STANDARD_CARD_ITEMS,
    historyDayCount: 30,
    hasWriting: true,
    buildExtraRows: (context) => [buildSampleGrantRow(context, SAMPLE_THERAPIST, { scopes })],
  });
  await app.navigateTo('SharedData', { providerId: SAMPLE_THERAPIST.id });
  await expect(app.getControl('Show earlier')).toBeVisible();
  await app.captureScreen('sharing-preview-card', { height: 1400 });

  await app.pressControl('Journal', 'radio');
  await waitForText(page, 'I went anyway');
  await app.captureScreen('sharing-preview-journal');

  await app.pressControl('Assessments', 'radio');
  await app.pressControl('Show answers');
  await app.captureScreen('sharing-preview-assessments');

  await app.pressControl('Analytics', 'radio');
  await app.pressControl('30 days', 'radio');
  await app.captureScreen('sharing-preview-analytics', { height: 1600 });
});
