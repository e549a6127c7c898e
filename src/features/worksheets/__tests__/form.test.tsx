import { act, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  openTab,
  pressControl,
  typeText,
} from '@tests/support/launchApp';
import { relaunchOffline } from '@tests/support/phoneStates';
import {
  buildChoiceAnswer,
  buildListAnswer,
  buildRatingAnswer,
  buildTextAnswer,
} from '@tests/support/worksheetAnswers';
import { openQuestion, waitForServerAnswers } from '@tests/support/worksheetForm';

// The preset's font scale of 2 counts as large text, with which the footer is not pinned.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

async function openWorksheet(worksheetId = 'check-the-facts') {
  const app = await launchApp();
  await navigateTo('Worksheet', { worksheetId });
  return app;
}

async function finishCheckTheFacts() {
  await openQuestion('How strong is it now?');
  await pressControl('Finish');
}

it('saves each type of answer in a free-text journal entry', async () => {
  const app = await openWorksheet();
  await typeText('What happened', ' No reply ');
  await pressControl('Continue');
  await pressControl('Fear', 'radio');
  await pressControl('Continue');
  await pressControl('Strength before, 4 of 5', 'radio');
  await openQuestion('What else could it mean?');
  await typeText('Other explanations, 1', 'A long shift');
  await pressControl('Add another');
  await typeText('Other explanations, 2', 'A flat battery');

  await finishCheckTheFacts();

  const entry = await waitForServerAnswers(app, {
    event: buildTextAnswer('No reply'),
    emotion: buildChoiceAnswer('fear'),
    before: buildRatingAnswer(4),
    alternatives: buildListAnswer('A long shift', 'A flat battery'),
  });
  expect(entry).toMatchObject({
    kind: 'freeText',
    title: 'Check the Facts',
    worksheetId: 'check-the-facts',
    date: app.today,
  });
});

it('shows the earlier answer that a question builds on', async () => {
  await openWorksheet();
  await typeText('What happened', 'No reply');

  await pressControl('Continue');

  expect(screen.getByText('No reply')).toBeOnTheScreen();
});

it('shows an example on request', async () => {
  await openWorksheet();

  await pressControl(/See an example/);

  expect(screen.getByText('She hasn’t answered since noon.')).toBeOnTheScreen();
});

it('keeps an answer when going back a step', async () => {
  await openWorksheet();
  await typeText('What happened', 'No reply');
  await pressControl('Continue');

  await pressControl('Back');

  expect(screen.getByLabelText('What happened')).toHaveDisplayValue('No reply');
});

it('takes several choices on a multiple-choice step', async () => {
  await openWorksheet('value-to-first-step');

  await pressControl('Family', 'checkbox');
  await pressControl('Health', 'checkbox');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

it('follows the branch of an answer', async () => {
  await openWorksheet();
  await openQuestion('Does the feeling fit the facts?');
  await pressControl('Yes, it fits', 'radio');

  await pressControl('Continue');

  expect(screen.getByRole('heading', { name: 'Would acting on it help?' })).toBeOnTheScreen();
});

it('asks before leaving out text from an abandoned branch', async () => {
  await openWorksheet('missing-links');
  await pressControl('Continue');
  await pressControl('No', 'radio');
  await pressControl('Continue');
  await typeText('What kept me from knowing', 'I left early');
  await pressControl('Back');
  await pressControl('Yes', 'radio');
  await openQuestion('How will you get past that?');

  await pressControl('Finish');

  expect(screen.getByText(/“What kept me from knowing” no longer applies/)).toBeOnTheScreen();
});

it('resumes at the same step from the journal after an offline restart', async () => {
  const { services } = await openWorksheet();
  await openQuestion('What did you tell yourself?');
  await typeText('What I told myself', 'She is done');

  await relaunchOffline(services);
  await openTab('Journal');
  await pressControl(/^Check the Facts, Draft/);

  expect(await screen.findByLabelText('What I told myself')).toHaveDisplayValue('She is done');
});

it('starts empty after its draft is discarded', async () => {
  await openWorksheet();
  await typeText('What happened', 'No reply');

  await pressControl('All questions');
  await pressControl('Discard this draft');
  await pressControl('Discard changes');
  await navigateTo('Worksheet', { worksheetId: 'check-the-facts' });

  expect(await screen.findByLabelText('What happened')).toHaveDisplayValue('');
});

it.each([
  ['pros-and-cons', 'The urge'],
  ['check-the-facts', 'What happened'],
])('offers Crisis for words of suicide in %s', async (worksheetId, label) => {
  await openWorksheet(worksheetId);
  await typeText(label, 'I want to kill myself');

  await pressControl('I need help now');

  expect(getCurrentRoute().name).toBe('Crisis');
});

it('does not offer Crisis for an everyday request for help', async () => {
  await openWorksheet('dear-man');

  await typeText('The conversation', 'I need help with the dishes');

  expect(screen.queryByRole('button', { name: 'I need help now' })).toBeNull();
});

it('refuses to finish without an answer', async () => {
  await openWorksheet();

  await finishCheckTheFacts();

  expect(screen.getByRole('alert')).toHaveTextContent('Answer at least one question first.');
});

it('returns to an over-long answer on finishing, with its text whole', async () => {
  const text = 'a'.repeat(5_001);
  await openWorksheet();
  await typeText('What happened', text);

  await finishCheckTheFacts();

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^That’s 5,001 characters, and the most is 5,000/,
  );
  expect(screen.getByLabelText('What happened')).toHaveDisplayValue(text);
});

it('asks before leaving when storage refuses the draft', async () => {
  const { services } = await openWorksheet();
  services.plainStorage.beforeWrite = () => Promise.reject(new Error('disk full'));
  await typeText('What happened', 'No reply');

  await pressControl('Finish later');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Worksheet');
});

it('keeps the focused field clear of the keyboard and of the pinned button above it', async () => {
  const footerHeight = 96;
  await openWorksheet();

  let footer = await screen.findByRole('button', { name: 'Continue' });
  while (!footer.props.onLayout) footer = footer.parent;
  act(() => footer.props.onLayout({ nativeEvent: { layout: { height: footerHeight } } }));

  // The library's mock renders a KeyboardAwareScrollView as a ScrollView with the same props.
  const scrollView = screen
    .UNSAFE_getAllByType(ScrollView)
    .find((view) => within(view).queryByLabelText('What happened'));
  expect(scrollView.props.bottomOffset).toBeGreaterThan(footerHeight);
});

it('asks for an update when the worksheet is from a later release', async () => {
  await openWorksheet('later-worksheet');

  expect(screen.getByText('This needs an update')).toBeOnTheScreen();
});
