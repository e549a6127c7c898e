import { test } from '@tests/support/browserApp';

test('the skills library', async ({ app }) => {
  await app.signIn({ historyDayCount: 20 });
  await app.navigateTo('SkillLibrary', { module: 'distressTolerance' });
  await app.captureScreen('skills-module');
  await app.pressControl(/^TIPP,/);
  await app.pressControl('An example');
  await app.captureScreen('skill-whole-page', { height: 2100 });
  await app.pressControl('Back');
  await app.pressControl('See all skills');
  await app.captureScreen('skills-library');

  const searchField = app.getControl('Search skills', 'searchbox');
  await searchField.fill('xylophone');
  await app.captureScreen('skills-no-results');
  await searchField.fill('I want to hurt myself');
  await app.captureScreen('skills-search-crisis');
  await searchField.fill('I am so angry');
  await app.captureScreen('skills-search');
});

test('a custom skill', async ({ app }) => {
  await app.signIn({ subscription: 'active' });
  await app.navigateTo('SkillLibrary');
  await app.pressControl(/^Write your own skill/);
  await app.getControl('Name', 'textbox').fill('wise mind');
  await app.pressControl('Save skill');
  await app.captureScreen('skill-editor');

  await app.getControl('Name', 'textbox').fill('Walk break');
  await app.getControl(/^How it works/, 'textbox').fill('Once round the block before I answer.');
  await app.getControl(/^Ways to practise/, 'textbox').fill('After lunch\nAfter a hard call');
  await app.pressControl('Save skill');
  await app.pressControl('Walk break, Your own skill');
  await app.captureScreen('skill-custom');
  await app.pressControl('Delete this skill');
  await app.captureScreen('skill-delete-dialog');
});
