import { buildSeedRow } from '@dev/sampleData/seedRow';
import { expect, test } from '@tests/support/browserApp';

test('an assigned PHQ-9', async ({ app, page }) => {
  await app.signIn({
    hasWriting: true,
    buildExtraRows: (context) => [
      buildSeedRow(context, 'assessmentAssignments', 'assignment', {
        assessmentId: 'phq-9',
        providerId: 'provider',
        providerName: 'Sample Therapist',
      }),
    ],
  });
  await app.navigateTo('Assessments');
  await expect(page.getByText('Your results')).toBeVisible();
  await app.captureScreen('assessments');
  await app.pressControl(/^Low mood, PHQ-9/);
  await app.captureScreen('assessment-introduction');

  await app.pressControl('Start');
  await app.pressControl('Several days', 'radio');
  await app.captureScreen('assessment-question');
  for (let questionNumber = 2; questionNumber <= 9; questionNumber += 1) {
    await app.pressControl('Next');
    await app.pressControl(questionNumber % 4 === 0 ? 'Not at all' : 'Several days', 'radio');
  }
  await app.captureScreen('assessment-crisis-help');
  await app.pressControl('Back to the questions');
  await app.captureScreen('assessment-crisis-offer');
  await app.pressControl('Next');
  await app.pressControl('Somewhat difficult', 'radio');
  await app.pressControl('See my result');
  await expect(page.getByText('Over time', { exact: true })).toBeVisible();
  await app.captureScreen('assessment-result', { height: 1100 });
});

test('a first PCL-5, resumed', async ({ app, page }) => {
  await app.signIn();
  await app.navigateTo('Assessments');
  await app.pressControl(/^Stress after trauma/);
  await app.pressControl('Start');
  for (let questionNumber = 1; questionNumber <= 8; questionNumber += 1) {
    await app.pressControl('Moderately', 'radio');
    await app.pressControl('Next');
  }
  await app.captureScreen('assessment-long-question');
  await app.pressControl('Close');
  await app.captureScreen('assessments-first-use');
  await app.pressControl(/^Stress after trauma/);
  await app.captureScreen('assessment-resume');

  await app.pressControl('Resume');
  for (let questionNumber = 9; questionNumber <= 20; questionNumber += 1) {
    await app.pressControl('Moderately', 'radio');
    await app.pressControl(/^(Next|See my result)$/);
  }
  await expect(page.getByText('Over time', { exact: true })).toBeVisible();
  await app.captureScreen('assessment-first-result');
});
