import { screen } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import { launchApp, navigateTo, pressControl, waitForServerRows } from '@tests/support/launchApp';

const server = new EmulatorServer();

it('completes an assigned PHQ-9 with its total and who assigned it', async () => {
  const assignment = {
    assessmentId: 'phq-9',
    providerId: 'provider',
    providerName: 'Sample Therapist',
  };
  const app = await launchApp({
    server,
    account: {
      buildExtraRows: (context) => [
        buildSeedRow(context, 'assessmentAssignments', 'assignment', assignment),
      ],
    },
  });
  await navigateTo('Assessments');
  await pressControl(/Asked for by Sample Therapist/);
  await pressControl('Start');

  for (let questionNumber = 1; questionNumber <= 9; questionNumber += 1) {
    await pressControl(questionNumber === 9 ? 'Not at all' : 'Several days', 'radio');
    await pressControl('Next');
  }
  await pressControl('Very difficult', 'radio');
  await pressControl('See my result');

  await waitForServerRows(app, 'assessmentResponses', [
    { total: 8, difficulty: 2, assignedBy: 'provider', assignmentId: 'assignment' },
  ]);
  await pressControl('Back');
  expect(await screen.findByText('8 of 27')).toBeOnTheScreen();
  expect(screen.queryByText('From your therapist')).toBeNull();
});
