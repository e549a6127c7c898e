import { addDays } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { navigateTo } from '@tests/support/launchApp';
import { buildValidRow, ROW_DATE, ROW_TIME } from '@tests/support/validRows';
import { EXPIRED_INVITE, launchSharingApp } from './launchSharingApp';

const GRANT = {
  startDate: ROW_DATE,
  scopes: { card: true, journal: false, assessments: true, analytics: false },
};
const PRIVATE_TEXT = 'Only you can see this.';

it.each([
  ['a live grant', {}, 'Sample Therapist, LCSW can see this.'],
  ['a grant that is not live', { live: false }, /can see this once you’ve sent it/],
  [
    'a later send',
    { live: false, sentAt: { assessments: ROW_TIME + 1 } },
    /can see this as you last sent it/,
  ],
  ['an expired invite', EXPIRED_INVITE, /^Your invite to Sample Therapist, LCSW has expired/],
  ['a pending grant', { status: 'pending' }, /will see this after accepting/],
  ['a revoked grant', { status: 'revoked' }, PRIVATE_TEXT],
  ['a grant that started later', { startDate: addDays(ROW_DATE, 1) }, PRIVATE_TEXT],
  ['the scope off', { scopes: { ...GRANT.scopes, assessments: false } }, PRIVATE_TEXT],
])('says who can see an assessment result with %s', async (_state, overrides, expectedText) => {
  const response = buildValidRow('assessmentResponses');
  await launchSharingApp({
    grant: { ...GRANT, ...overrides },
    buildExtraRows: ({ uid }) => [
      { collection: 'assessmentResponses', row: { ...response, userId: uid } },
    ],
  });

  await navigateTo('AssessmentResult', { responseId: response.id });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['no grant', undefined, 'Only you can see this card.'],
  ['a live grant', {}, 'Sample Therapist, LCSW can see this card.'],
  [
    'only the analytics scope',
    { scopes: { analytics: true } },
    /summaries that you share with Sample/,
  ],
])('says on Today who can see the card with %s', async (_state, grant, expectedText) => {
  await launchSharingApp({ grant });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
