import { screen } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { launchApp, navigateTo, pressControl, waitForServerRows } from '@tests/support/launchApp';

/** The sample PHQ-9 totals are 17, 14 and 10, oldest first. Only 17 has item 9 above 0. */
async function openResult(total) {
  await launchApp({ account: { hasWriting: true } });
  await navigateTo('Assessments');
  await pressControl(new RegExp(`${total} of 27$`));
}

async function listAssessmentsWithResponse(fields) {
  const buildExtraRows = (context) => [
    buildSeedRow(context, 'assessmentResponses', 'latest', {
      date: context.today,
      completedAt: context.now,
      difficulty: null,
      assignedBy: null,
      assignmentId: null,
      ...fields,
    }),
  ];
  const app = await launchApp({ account: { hasWriting: true, buildExtraRows } });
  await navigateTo('Assessments');
  return app;
}

it('charts the earlier scores and describes the change', async () => {
  await openResult(10);

  expect(await screen.findByLabelText('PHQ-9 scores over time')).toBeOnTheScreen();
  expect(screen.getByText(/^Down 4 from 14/)).toBeOnTheScreen();
});

it('does not compare a result with later ones', async () => {
  await openResult(14);

  expect(await screen.findByText(/^Down 3 from 17/)).toBeOnTheScreen();
});

describe('a total of 3 that is all from item 9', () => {
  const response = { assessmentId: 'phq-9', answers: [0, 0, 0, 0, 0, 0, 0, 0, 3], total: 3 };
  const REASSURANCE_PATTERN = /Minimal|few signs|fewer symptoms/;

  it('leads with telling a therapist or doctor today, and the crisis line', async () => {
    await listAssessmentsWithResponse(response);

    await pressControl(/3 of 27$/);

    expect(screen.getAllByRole('heading')[1]).toHaveTextContent(/therapist or a doctor today$/);
    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });

  it('offers no reassurance on its result', async () => {
    await listAssessmentsWithResponse(response);

    await pressControl(/3 of 27$/);

    expect(await screen.findByText(/^It was 10 on/)).toBeOnTheScreen();
    expect(screen.queryByText(REASSURANCE_PATTERN)).toBeNull();
  });

  it('offers no reassurance in the list', async () => {
    await listAssessmentsWithResponse(response);

    expect(await screen.findByLabelText(/One to talk about, 3 of 27$/)).toBeOnTheScreen();
  });
});

describe('a response whose assessmentId is from a later release', () => {
  const response = { assessmentId: 'bsl-23', answers: [1], total: 1 };

  it('says that it needs an update', async () => {
    await listAssessmentsWithResponse(response);

    expect(await screen.findByText('This needs an update')).toBeOnTheScreen();
  });

  it('is kept when another result is deleted', async () => {
    const app = await listAssessmentsWithResponse(response);

    await pressControl(/10 of 27$/);
    await pressControl('Delete this result');

    await waitForServerRows(app, 'assessmentResponses', [
      { ...response, deletedAt: null },
      { total: 10, deletedAt: expect.any(Number) },
      { total: 14 },
      { total: 17 },
    ]);
  });
});

it('removes a deleted result from the list', async () => {
  await openResult(10);

  await pressControl('Delete this result');

  expect(screen.getByText('14 of 27')).toBeOnTheScreen();
  expect(screen.queryByText('10 of 27')).toBeNull();
});

it('restores a deleted result on Undo', async () => {
  await openResult(10);
  await pressControl('Delete this result');

  await pressControl('Undo');

  expect(await screen.findByText('10 of 27')).toBeOnTheScreen();
});

it.each([
  [10, /^PHQ-9 on .*: scored 10$/],
  [17, /^PHQ-9 on .*: thoughts of death or of hurting myself$/],
])('brings the result of %d to the agenda', async (total, expectedText) => {
  await openResult(total);

  await pressControl('Bring to my session');
  await navigateTo('WeekGrid');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
