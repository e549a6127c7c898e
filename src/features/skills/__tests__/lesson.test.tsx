import { screen } from '@testing-library/react-native';
import { buildRecentCardRows } from '@tests/support/cardRows';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  openTab,
  pressControl,
  waitForServerRows,
} from '@tests/support/launchApp';

async function openLesson(skillId, account) {
  const app = await launchApp({ account });
  await navigateTo('SkillDetail', { skillId });
  return app;
}

it('hides the explanation until it is expanded', async () => {
  await openLesson('wise-mind');
  expect(screen.queryByText(/^DBT describes three states/)).toBeNull();

  await pressControl('Why it works');

  expect(screen.getByText(/^DBT describes three states/)).toBeOnTheScreen();
});

it('shows the full text of the steps on request', async () => {
  await openLesson('stop');

  await pressControl('More detail');

  expect(screen.getByText(/^Hold still\. Keep your hands where they are/)).toBeOnTheScreen();
});

it.each([
  ['wise-mind', { name: 'Worksheet', params: { worksheetId: 'wise-mind' } }],
  ['tipp', { name: 'CrisisGuide', params: { guideId: 'paced-breathing' } }],
  ['body-scan', { name: 'MeditationPlayer' }],
])('starts the exercise of %s on "Work through it"', async (skillId, expectedRoute) => {
  await openLesson(skillId);

  await pressControl('Work through it');

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

it('omits "Work through it" for a skill without an exercise', async () => {
  await openLesson('effectively');

  expect(screen.queryByRole('button', { name: 'Work through it' })).toBeNull();
});

it('rates a skill that is not on the card', async () => {
  const app = await openLesson('clear-mind');

  await pressControl('I used this');
  await pressControl(/Used it, and it helped/, 'radio');

  await waitForServerRows(app, 'entrySkills', [{ skillId: 'clear-mind', rating: 5 }]);
});

it('puts a removed skill back on the card on Undo', async () => {
  await openLesson('wise-mind');
  await pressControl('On my card');

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: 'On my card' })).toBeOnTheScreen();
});

it('shows the helped day count above the title', async () => {
  const days = [5, 4, 7, 2].map((rating) => ({ skills: { 'wise-mind': { rating } } }));

  await openLesson('wise-mind', {
    buildExtraRows: (context) => buildRecentCardRows(context, days),
  });

  expect(await screen.findByText('Mindfulness · Helped on 2 of 3 days')).toBeOnTheScreen();
});

it.each(['check-the-facts', 'opposite-action'])(
  'opens the emotion guide from %s',
  async (skillId) => {
    await openLesson(skillId);

    await pressControl(/^Ten emotions/);
    await pressControl('Jealousy', 'radio');

    expect(screen.getByText('To check, accuse, cling or control.')).toBeOnTheScreen();
  },
);

it('opens the orientation from Practice', async () => {
  await launchApp();
  await openTab('Practice');

  await pressControl(/^New to DBT/);

  expect(screen.getByRole('heading', { name: 'When to call for coaching' })).toBeOnTheScreen();
});
