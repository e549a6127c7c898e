import { DAY_MS } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { getCurrentRoute, navigateTo, pressControl } from '@tests/support/launchApp';
import { EXPIRED_INVITE, launchSharingApp } from './launchSharingApp';

async function openSharing(options) {
  await launchSharingApp(options);
  await navigateTo('Sharing');
}

function openSharingNearExpiry(willRenew) {
  return openSharing({
    grant: {},
    buildExtraRows: (context) => [
      buildSeedRow(context, 'entitlements', 'current', {
        plan: 'month',
        active: true,
        expiresAt: context.now + 3 * DAY_MS,
        willRenew,
      }),
    ],
  });
}

it.each([
  ['Live, Diary card', { grant: {} }],
  ['When you send, Diary card', { grant: { live: false } }],
  ['Invited, Diary card', { grant: { status: 'pending' } }],
  ['Invite expired, Diary card', { grant: EXPIRED_INVITE }],
  ['Cancelled, Nothing is shared', { grant: { status: 'revoked', endReason: 'inviteCancelled' } }],
  ['Paused, Diary card', { grant: {}, subscription: 'expired' }],
  ['Stopped, Nothing is shared', { grant: { status: 'revoked' } }],
])('lists a provider as "%s"', async (state, options) => {
  await openSharing(options);

  expect(
    screen.getByRole('button', { name: `Sample Therapist, LCSW, ${state}` }),
  ).toBeOnTheScreen();
});

it('leads a free user from "Add provider" to the paywall', async () => {
  await openSharing({ subscription: undefined });

  await pressControl('Add provider');

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'sharing' } });
});

it('warns before the end of the subscription pauses sharing', async () => {
  await openSharingNearExpiry(false);

  expect(screen.getByText(/^Sharing pauses on/)).toBeOnTheScreen();
});

it('does not warn when the subscription will renew', async () => {
  await openSharingNearExpiry(true);

  expect(screen.queryByText(/^Sharing pauses on/)).toBeNull();
});

it('says that nobody monitors entries', async () => {
  await openSharing();

  expect(screen.getByText(/^Nobody watches your entries in real time/)).toBeOnTheScreen();
});
