import { addDays, DAY_MS, getMonth } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { SAMPLE_THERAPIST } from '@dev/sharing/sampleProviders';
import { buildSampleGrantRow } from '@dev/sharing/sampleRows';
import {
  getCurrentRoute,
  launchApp,
  openTab,
  pressControl,
  restartApp,
} from '@tests/support/launchApp';

const OLD_REQUEST_AGE_DAYS = 400;

/** One open request from today, and an old one with its response. */
function buildExtraRows(context) {
  const grant = buildSampleGrantRow(context, SAMPLE_THERAPIST);
  const { providerId } = grant.row;
  const request = { assessmentId: 'gad-7', providerId, providerName: 'Sample Therapist' };
  const createdAt = context.now - OLD_REQUEST_AGE_DAYS * DAY_MS;
  return [
    grant,
    buildSeedRow(context, 'assessmentAssignments', 'new', request),
    buildSeedRow(context, 'assessmentAssignments', 'old', { ...request, createdAt }),
    buildSeedRow(context, 'assessmentResponses', 'response', {
      date: addDays(context.today, -OLD_REQUEST_AGE_DAYS),
      assessmentId: 'gad-7',
      answers: [0, 0, 0, 0, 0, 0, 0],
      total: 0,
      difficulty: null,
      assignedBy: providerId,
      assignmentId: 'old',
      completedAt: createdAt,
    }),
  ];
}

it('counts a recent request without reading old responses', async () => {
  const { services, today } = await launchApp({ account: { buildExtraRows } });
  await restartApp(services);
  services.plainStorage.beforeRead = jest.fn();

  await openTab('Practice');

  expect(await screen.findByText('1 from your therapist')).toBeOnTheScreen();
  const oldMonth = getMonth(addDays(today, -OLD_REQUEST_AGE_DAYS));
  expect(services.plainStorage.beforeRead).not.toHaveBeenCalledWith(
    expect.stringContaining(`assessmentResponses/${oldMonth}`),
  );
});

it('opens a request from Practice', async () => {
  await launchApp({ account: { buildExtraRows } });
  await openTab('Practice');

  await pressControl(/Asked for by Sample Therapist/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'Questionnaire',
    params: { assignmentId: 'new' },
  });
});
