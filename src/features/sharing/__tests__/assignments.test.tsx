import { DEFAULT_SHARE_SETTINGS } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { SAMPLE_THERAPIST } from '@dev/sharing/sampleProviders';
import { navigateTo, pressControl } from '@tests/support/launchApp';
import { buildValidRow } from '@tests/support/validRows';
import { launchSharingApp } from './launchSharingApp';

const ASSIGNMENT_ROW = /Asked for by Sample Therapist/;
const WARNING = 'Sample Therapist, LCSW can’t see your result';

function buildAssignmentRow(context) {
  return buildSeedRow(context, 'assessmentAssignments', 'assignment', {
    assessmentId: 'gad-7',
    providerId: SAMPLE_THERAPIST.id,
    providerName: SAMPLE_THERAPIST.name,
  });
}

async function openAssessments(grant) {
  await launchSharingApp({ grant, buildExtraRows: (context) => [buildAssignmentRow(context)] });
  await navigateTo('Assessments');
}

it('says beforehand that the provider who asked cannot see the result', async () => {
  await openAssessments({});

  await pressControl(ASSIGNMENT_ROW);

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

it('shares assessments from the offer', async () => {
  await openAssessments({});
  await pressControl(ASSIGNMENT_ROW);

  await pressControl('Share assessments');
  await pressControl('Yes, share');

  expect(await screen.findByText('Sample Therapist, LCSW can see this.')).toBeOnTheScreen();
});

it('makes no offer when assessments are shared', async () => {
  await openAssessments({ scopes: { ...DEFAULT_SHARE_SETTINGS.scopes, assessments: true } });

  await pressControl(ASSIGNMENT_ROW);

  expect(screen.queryByText(WARNING)).toBeNull();
});

it('repeats the offer on the result', async () => {
  await launchSharingApp({
    grant: {},
    buildExtraRows: (context) => [
      buildAssignmentRow(context),
      buildSeedRow(context, 'assessmentResponses', 'response', {
        ...buildValidRow('assessmentResponses'),
        date: context.today,
        completedAt: context.now,
        assignedBy: SAMPLE_THERAPIST.id,
        assignmentId: 'assignment',
      }),
    ],
  });

  await navigateTo('AssessmentResult', { responseId: 'response' });

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

it('does not list the request of a revoked provider', async () => {
  await openAssessments({ status: 'revoked' });

  await screen.findByRole('button', { name: /GAD-7/ });
  expect(screen.queryByRole('button', { name: ASSIGNMENT_ROW })).toBeNull();
});

it('lists a new request when the screen opens', async () => {
  const app = await launchSharingApp({ grant: {} });
  await app.server.seedRows([buildAssignmentRow(app)]);

  await navigateTo('Assessments');

  expect(await screen.findByRole('button', { name: ASSIGNMENT_ROW })).toBeOnTheScreen();
});
