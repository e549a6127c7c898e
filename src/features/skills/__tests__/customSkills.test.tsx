import { DAY_MS } from '@midpath/core';
import { act, screen } from '@testing-library/react-native';
import { NO_CARD_ITEMS } from '@dev/sampleData/sampleAccount';
import { buildCustomSkillRows, CUSTOM_SKILL } from '@tests/support/customSkillRows';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressControl,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

const EXPLANATION_LABEL = 'How it works (optional)';
const IDEAS_LABEL = 'Ways to practise (optional)';

async function startNewSkill(subscription = 'active') {
  const app = await launchApp({ account: { subscription, cardItems: NO_CARD_ITEMS } });
  await navigateTo('SkillLibrary', { module: 'mindfulness' });
  await pressControl(/^Write your own skill/);
  return app;
}

it('creates a skill in the open module', async () => {
  const app = await startNewSkill();

  await typeText('Name', '  Walk break ');
  await typeText(IDEAS_LABEL, '- After lunch\n\n- After a call\n');
  await pressControl('Save skill');

  expect(await screen.findByLabelText('Walk break, Your own skill')).toBeOnTheScreen();
  await waitForServerRows(app, 'skills', [
    { name: 'Walk break', module: 'mindfulness', practiceIdeas: ['After lunch', 'After a call'] },
  ]);
});

it('puts a new skill on the card', async () => {
  await startNewSkill();

  await typeText('Name', 'Walk break');
  await pressControl('Save skill');

  expect(await screen.findByLabelText('Walk break on my card')).toBeChecked();
});

it.each([
  ['an empty name', 'Name', '', 'Please fill this in.'],
  ['a whitespace-only name', 'Name', '   ', 'Please fill this in.'],
  ['a duplicate name', 'Name', 'wise  MIND', 'You already have one with this name.'],
  ['an over-long name', 'Name', 'a'.repeat(61), 'That’s 61 characters. The most is 60.'],
  ['an over-long explanation', EXPLANATION_LABEL, 'a'.repeat(5001), /The most is 5000/],
  ['too many ideas', IDEAS_LABEL, 'idea\n'.repeat(21), 'There’s room for 20 ideas.'],
  ['an over-long idea', IDEAS_LABEL, 'a'.repeat(301), /up to 300 characters/],
])('explains %s and keeps the input', async (_name, label, text, message) => {
  await startNewSkill();

  await typeText(label, text);
  await pressControl('Save skill');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.value).toBe(text);
});

it('asks before it discards typed text', async () => {
  await startNewSkill();
  await typeText('Name', 'Walk break');

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('leads to the paywall for a new skill after expiry', async () => {
  await startNewSkill('expired');

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'customSkills' } });
});

it('keeps the input behind the paywall if the subscription expires while typing', async () => {
  const { services } = await startNewSkill();
  await typeText('Name', 'Walk break');
  act(() => services.network.setOnline(false));
  services.clock.offsetMs = 100 * DAY_MS;
  act(() => services.lifecycle.setState('active'));

  await pressControl('Save skill');
  await pressControl('Close');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Walk break');
});

it('edits an existing skill after expiry', async () => {
  const app = await launchApp({
    account: { subscription: 'expired', buildExtraRows: buildCustomSkillRows },
  });
  await navigateTo('SkillDetail', { skillId: CUSTOM_SKILL.id });

  await pressControl('Edit skill');
  await typeText(EXPLANATION_LABEL, 'Twice round the block.');
  await pressControl('Save skill');

  await waitForServerRows(app, 'skills', [
    { name: 'Walk break', explanation: 'Twice round the block.', practiceIdeas: ['After lunch'] },
  ]);
});
