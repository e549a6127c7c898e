import { LESSON_PICTURES } from '@content/lessons';
import { BUILT_IN_SKILLS } from '@content/skills';
import { STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { expect, test } from '@tests/support/browserApp';

test('every lesson', async ({ app }) => {
  await app.signIn({ cardItems: STANDARD_CARD_ITEMS, historyDayCount: 30 });
  for (const { id } of BUILT_IN_SKILLS) {
    await app.navigateTo('SkillDetail', { skillId: id });
    await expect(app.getControl(LESSON_PICTURES[id].description, 'img')).toBeVisible();
    await app.captureScreen(`lesson-${id}`);
  }
});

test('Practice and its guides', async ({ app }) => {
  await app.signIn();
  await app.pressControl('Practice', 'tab');
  await app.captureScreen('practice-whole-page', { height: 1750 });
  await app.pressControl(/^New to DBT/);
  await app.captureScreen('orientation', { height: 2200 });
  await app.pressControl('Back');
  await app.pressControl(/^Ten emotions/);
  await app.pressControl('Disgust', 'radio');
  await app.captureScreen('emotion-guide', { height: 1050 });
});
