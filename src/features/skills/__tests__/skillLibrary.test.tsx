import { MAX_CARD_SECTION_ITEM_COUNT } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { NO_CARD_ITEMS } from '@dev/sampleData/sampleAccount';
import { buildCustomSkillRows, CUSTOM_SKILL } from '@tests/support/customSkillRows';
import {
  launchApp,
  navigateTo,
  pressControl,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

const SEARCH_LABEL = 'Search skills';

it('lists only the chosen module', async () => {
  await launchApp();

  await navigateTo('SkillLibrary', { module: 'mindfulness' });

  expect(screen.getByText('Observe')).toBeOnTheScreen();
  expect(screen.queryByText('TIPP')).toBeNull();
});

it('searches every module from within one', async () => {
  await launchApp();
  await navigateTo('SkillLibrary', { module: 'mindfulness' });

  await typeText(SEARCH_LABEL, ' PANIC ');

  expect(screen.getByText('TIPP')).toBeOnTheScreen();
});

it('says when a search finds nothing', async () => {
  await launchApp();
  await navigateTo('SkillLibrary');

  await typeText(SEARCH_LABEL, 'xylophone');

  expect(screen.getByText('No skills found')).toBeOnTheScreen();
});

it('lets a free user put a built-in skill on the card', async () => {
  const app = await launchApp({ account: { cardItems: NO_CARD_ITEMS } });
  await navigateTo('SkillDetail', { skillId: 'tipp' });

  await pressControl('Add to my card');

  await waitForServerRows(app, 'cardSkills', [{ skillId: 'tipp', active: true }]);
});

it('takes a skill off the card from the list', async () => {
  await launchApp();
  await navigateTo('SkillLibrary', { module: 'mindfulness' });

  await pressControl('Wise Mind on my card', 'checkbox');
  await pressControl('Back');

  expect(screen.getByText('STOP')).toBeOnTheScreen();
  expect(screen.queryByText('Wise Mind')).toBeNull();
});

it('refuses another skill on a full card', async () => {
  const skills = Array.from({ length: MAX_CARD_SECTION_ITEM_COUNT }, (_, index) => ({
    id: `skill-${index}`,
  }));
  await launchApp({ account: { cardItems: { ...NO_CARD_ITEMS, skills } } });
  await navigateTo('SkillDetail', { skillId: 'tipp' });

  await pressControl('Add to my card');

  expect(screen.getByText(/^Your card has room for 75 skills/)).toBeOnTheScreen();
});

it('opens a skill from its rating sheet', async () => {
  await launchApp();

  await pressControl('STOP, not rated');
  await pressControl('About this skill');

  expect(screen.getByText('Take a step back')).toBeOnTheScreen();
});

it('shows a caution before the steps', async () => {
  await launchApp();

  await navigateTo('SkillDetail', { skillId: 'tipp' });

  const [firstTitle, secondTitle] = screen.getAllByText(/^(Before you try it|How to do it)$/);
  expect(firstTitle).toHaveTextContent('Before you try it');
  expect(secondTitle).toHaveTextContent('How to do it');
});

it('offers no way to edit or delete a built-in skill', async () => {
  await launchApp({ account: { subscription: 'active' } });

  await navigateTo('SkillDetail', { skillId: 'stop' });

  expect(screen.queryByRole('button', { name: /^(Edit|Delete)/ })).toBeNull();
});

it('shows on how many days a skill was used and helped', async () => {
  const buildExtraRows = (context) => buildCustomSkillRows(context, [5, 7, 5, 4, 2, 5, 7]);
  await launchApp({ account: { buildExtraRows } });

  await navigateTo('SkillDetail', { skillId: CUSTOM_SKILL.id });

  expect(await screen.findByText('Used on 6 days, helped on 5')).toBeOnTheScreen();
});

it('explains an unknown skill id', async () => {
  await launchApp();

  await navigateTo('SkillDetail', { skillId: 'unknown' });

  expect(screen.getByText('We can’t find that skill')).toBeOnTheScreen();
});

it('lists Crisis before the results of a search about self-harm', async () => {
  await launchApp();
  await navigateTo('SkillLibrary');

  await typeText(SEARCH_LABEL, 'I want to hurt myself');

  const [firstRow] = screen.getAllByRole('button', { name: /^(Get help now|STOP),/ });
  expect(firstRow).toHaveAccessibleName(/^Get help now/);
});
