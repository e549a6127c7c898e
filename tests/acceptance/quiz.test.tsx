import { screen } from '@testing-library/react-native';
import { BUILT_IN_SKILLS } from '@content/skills';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import { launchApp, openTab, pressControl, waitForServerRows } from '@tests/support/launchApp';
import { completeQuiz } from '@tests/support/quizAnswers';

it('check 10: seven correct answers show 7/10 and three links to skills', async () => {
  const app = await launchApp({ server: new EmulatorServer() });
  await openTab('Practice');
  await pressControl(/^Quiz/);
  await pressControl(/^Distress tolerance/);

  const missedQuestions = await completeQuiz(7);

  expect(screen.getByText('7/10')).toBeOnTheScreen();
  const links = screen.getAllByRole('link');
  expect(links).toHaveLength(3);
  missedQuestions.forEach(({ skillId }, index) => {
    const { name } = BUILT_IN_SKILLS.find(({ id }) => id === skillId);
    expect(links[index]).toHaveAccessibleName(`Read about ${name}`);
  });
  await waitForServerRows(app, 'quizAttempts', [{ module: 'distressTolerance', score: 7 }]);
});
