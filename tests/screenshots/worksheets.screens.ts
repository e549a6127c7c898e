import { buildExampleAnswers, buildWorksheetRow } from '@dev/sampleData/sampleWorksheets';
import { expect, test } from '@tests/support/browserApp';
import { buildChoiceAnswer, buildListAnswer } from '@tests/support/worksheetAnswers';

/** Together these use every layout. The value is the height that shows the result whole. */
const RESULT_HEIGHTS = {
  'dear-man': 1500,
  'chain-analysis': 1250,
  'pros-and-cons': 1500,
  'cope-ahead': 1400,
  'check-the-facts': 1400,
  'how-firmly-to-ask': 1350,
  'middle-path': 1100,
  'soothing-kit': 1400,
};

test('the steps of a worksheet', async ({ app }) => {
  await app.signIn();
  await app.navigateTo('Worksheets');
  await app.captureScreen('worksheets');
  await app.pressControl(/^Check the Facts/);
  await app.getControl('What happened', 'textbox').fill('She hasn’t answered since noon.');
  await app.pressControl(/See an example/);
  await app.captureScreen('worksheet-text');
  await app.pressControl('Continue');
  await app.pressControl('Fear', 'radio');
  await app.captureScreen('worksheet-emotion');
  await app.pressControl('Continue');
  await app.pressControl('Strength before, 4 of 5', 'radio');
  await app.captureScreen('worksheet-rating');
  await app.pressControl('Continue');
  await app.getControl('What I told myself', 'textbox').fill('She’s finished with me.');
  await app.pressControl('Continue');
  await app.getControl('Other explanations, 1', 'textbox').fill('She’s on a long shift.');
  await app.pressControl('Add another');
  await app
    .getControl('Other explanations, 2', 'textbox')
    .fill('She read it and meant to reply later.');
  await app.captureScreen('worksheet-list');
  await app.pressControl('All questions');
  await app.captureScreen('worksheet-questions');
  await app.pressControl(/^Does the feeling fit/);
  await app.pressControl('No, it doesn’t fit', 'radio');
  await app.captureScreen('worksheet-choice');
});

test('the steps of a chain', async ({ app }) => {
  await app.signIn();
  await app.pressControl('Journal', 'tab');
  await app.pressControl(/^Chain analysis/);
  await app.captureScreen('chain-start');
  await app.pressControl('Self-harm');
  await app.pressControl('Continue');
  await app.getControl('What set it off', 'textbox').fill('Dinner plans were cancelled');
  await app.pressControl('Continue');
  await app.pressControl('Continue');
  await app.pressControl('Add a link: Thought');
  await app.getControl('Link 1', 'textbox').fill('Nobody wants me around');
  await app.pressControl('Add a link: Feeling');
  await app.getControl('Link 2', 'textbox').fill('Shame, and a tight chest');
  await app.captureScreen('chain-links', { height: 1000 });
  await app.pressControl('Continue');
  await app.pressControl('Continue');
  await app.pressControl('Choose a skill for link 1');
  await app.pressControl(/^Check the Facts/);
  await app.captureScreen('chain-skills');
});

test('the results', async ({ app, page }) => {
  const fieldsById = {
    'chain-analysis': { title: 'Alcohol or drugs' },
    'check-the-facts': {
      answers: buildExampleAnswers('check-the-facts', { fits: buildChoiceAnswer('no') }),
    },
    'soothing-kit': {
      answers: buildExampleAnswers('soothing-kit', {
        sound: buildListAnswer('<b>Rain</b> 🌧️', 'أغاني فيروز'),
      }),
    },
  };
  const { today } = await app.signIn({
    subscription: 'active',
    buildExtraRows: (context) =>
      Object.keys(RESULT_HEIGHTS).map((id) => buildWorksheetRow(context, id, fieldsById[id])),
  });
  await app.pressControl('Journal', 'tab');
  await expect(app.getControl('Chains', 'radio')).toBeVisible();
  await app.captureScreen('journal-worksheets');

  for (const [entryId, height] of Object.entries(RESULT_HEIGHTS)) {
    await app.navigateTo('WorksheetResult', { entryId, date: today });
    await app.captureScreen(`result-${entryId}`, { height });
    await app.pressControl('Back');
  }

  await app.navigateTo('WorksheetResult', { entryId: 'pros-and-cons', date: today });
  await app.pressControl('Share as a PDF');
  const printedPage = await page.context().newPage();
  await printedPage.setViewportSize({ width: 720, height: 640 });
  await printedPage.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  await printedPage.screenshot({ path: 'screenshots/result-pdf.png' });
  await printedPage.close();

  await app.pressControl(/^Keep it in Crisis/, 'switch');
  await app.pressControl('Crisis');
  await app.pressControl(/^Pros and Cons, To drink/);
  await app.captureScreen('result-pinned');
});
