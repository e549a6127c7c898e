import { addDays } from '@midpath/core';
import { act, screen } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  openTab,
  pressControl,
  waitForServerRows,
} from '@tests/support/launchApp';
import {
  finishPacedBreathing,
  openRightNow,
  rateSubject,
  selectStrength,
} from '@tests/support/rightNow';

describe('suggestions', () => {
  it('opens from Practice', async () => {
    await launchApp();
    await openTab('Practice');

    await pressControl('Right now');

    expect(getCurrentRoute().name).toBe('RightNow');
  });

  it('reaches a running skill from Today in four taps', async () => {
    await launchApp();

    await pressControl('Right now');
    await pressControl('Anger', 'radio');
    await pressControl('Strength 4 of 5', 'radio');
    await pressControl('Start Paced breathing');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('starts the lead skill offline', async () => {
    const { services } = await openRightNow();
    act(() => services.network.setOnline(false));
    await rateSubject('Anger', 4);

    await pressControl('Start Paced breathing');

    expect(getCurrentRoute().params).toMatchObject({ guideId: 'paced-breathing' });
  });

  it('starts another skill from its row', async () => {
    await openRightNow();
    await rateSubject('A conflict', 2);

    await pressControl(/^DEAR MAN,/);

    expect(getCurrentRoute().params).toEqual({ worksheetId: 'dear-man' });
  });

  it('leads with a skill that has helped, and shows its count', async () => {
    await openRightNow({ days: [5, 4, 7, 3].map((rating) => ({ skills: { stop: { rating } } })) });

    await rateSubject('Anger', 4);

    expect(await screen.findByRole('button', { name: 'Start STOP' })).toBeOnTheScreen();
    expect(screen.getByText('Helped you on 2 of 3 days')).toBeOnTheScreen();
  });

  it('shows crisis help first for a life-threatening urge, before any strength', async () => {
    await openRightNow();
    await pressControl('An urge');

    await pressControl('Suicide', 'radio');

    const controls = screen.getAllByRole('button', { name: /^(My safety plan|Call 988|Start )/ });
    expect(controls).toHaveLength(3);
    expect(controls[2]).toHaveAccessibleName('Start Paced breathing');
  });

  it.each([
    ['the safety plan', true, /^My safety plan, The steps you chose/],
    ['the crisis line if there is no plan', false, 'Call 988'],
  ])('starts crisis help with %s', async (_name, hasWriting, expectedName) => {
    await launchApp({ account: { hasWriting } });
    await navigateTo('RightNow');
    await pressControl('An urge');

    await pressControl('Suicide', 'radio');

    const [firstControl] = screen.getAllByRole('button', { name: /^(My safety plan|Call 988)/ });
    expect(firstControl).toHaveAccessibleName(expectedName);
  });

  it('opens the Pros and Cons that the user wrote', async () => {
    const buildExtraRows = (context) => [
      buildSeedRow(context, 'journalEntries', 'own', {
        date: context.today,
        kind: 'freeText',
        title: 'Pros and Cons',
        body: '<p>To drink</p>',
        mood: null,
        worksheetId: 'pros-and-cons',
        worksheetAnswers: JSON.stringify({ urge: { type: 'text', text: 'To drink' } }),
      }),
    ];
    await openRightNow({ buildExtraRows });
    await pressControl('An urge');
    await rateSubject('Alcohol or drugs', 2);

    await pressControl(/^Your Pros and Cons/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'WorksheetResult',
      params: { entryId: 'own' },
    });
  });
});

describe('the card', () => {
  const buildShameCard = (rating) => [{ targets: { shame: { rating } } }];

  it('records an emotion that is not on the card', async () => {
    const app = await openRightNow();

    await rateSubject('Anger', 4);

    expect(screen.getByText('Your card keeps today’s highest: Anger 4.')).toBeOnTheScreen();
    await waitForServerRows(app, 'entryTargets', [{ targetId: 'anger', rating: 4 }]);
  });

  it('keeps a higher rating', async () => {
    await openRightNow({ days: buildShameCard(5) });

    await rateSubject('Shame', 3);

    expect(screen.getByText('Your card keeps today’s highest: Shame 5.')).toBeOnTheScreen();
  });

  it('restores the original rating on Undo after two raises', async () => {
    await openRightNow({ days: buildShameCard(1) });
    await rateSubject('Shame', 3);
    await selectStrength(5);

    await pressControl('Undo Shame 5');

    expect(screen.getByText('Your card keeps today’s highest: Shame 1.')).toBeOnTheScreen();
  });

  it('keeps Undo available after another subject is chosen', async () => {
    const app = await openRightNow();
    await rateSubject('Anger', 4);
    await pressControl('Anger');
    await pressControl('Fear', 'radio');

    await pressControl('Undo Anger 4');

    await waitForServerRows(app, 'entryTargets', [{ targetId: 'anger', rating: null }]);
  });

  it('does not record a strength of 0', async () => {
    await openRightNow();

    await rateSubject('Anger', 0);

    expect(screen.queryByText(/^Your card keeps/)).toBeNull();
  });

  it('uses the card of the evening at 00:30', async () => {
    const eveningCard = { mood: 2, updatedAt: Date.parse('2026-01-08T22:00:00Z') };
    const app = await openRightNow({ days: [eveningCard, null], now: '2026-01-09T00:30:00Z' });

    await rateSubject('Anger', 4);

    expect(screen.getByText('Your card keeps Thursday’s highest: Anger 4.')).toBeOnTheScreen();
    await waitForServerRows(app, 'entryTargets', [{ date: addDays(app.today, -1) }]);
  });
});

describe('with a deleted card', () => {
  beforeEach(async () => {
    await openRightNow({ days: [{ mood: 2 }] });
    await pressControl('Close');
    await pressControl(/^Delete this card/);
    await navigateTo('RightNow');
    await rateSubject('Anger', 4);
  });

  it('does not restore it for a strength', () => {
    expect(screen.getByText(/^You deleted this day’s card/)).toBeOnTheScreen();
  });

  it('does not offer to rate the skill', async () => {
    await finishPacedBreathing();

    expect(screen.queryByRole('button', { name: 'Rate TIPP on my card' })).toBeNull();
  });
});

describe('after a skill', () => {
  async function openFollowUpStep() {
    const app = await openRightNow();
    await rateSubject('Anger', 4);
    await finishPacedBreathing();
    return app;
  }

  it('compares the two strengths without lowering the card', async () => {
    await openFollowUpStep();

    await selectStrength(2);

    expect(screen.getByLabelText('Anger, Before and after, from 4 to 2')).toBeOnTheScreen();
    expect(screen.getByText('Your card keeps today’s highest: Anger 4.')).toBeOnTheScreen();
  });

  it('raises the card if the strength has risen', async () => {
    const app = await openFollowUpStep();

    await selectStrength(5);

    await waitForServerRows(app, 'entryTargets', [{ rating: 5 }]);
  });

  it('rates the skill that was used', async () => {
    const app = await openFollowUpStep();

    await pressControl('Rate TIPP on my card');
    await pressControl(/Used it, and it helped/, 'radio');

    await waitForServerRows(app, 'entrySkills', [{ skillId: 'tipp', rating: 5 }]);
  });

  it('stops asking for a rating once the skill has one', async () => {
    await openFollowUpStep();

    await pressControl('Rate TIPP on my card');
    await pressControl(/Used it, and it helped/, 'radio');

    expect(await screen.findByRole('button', { name: 'Rated 5 on my card' })).toBeOnTheScreen();
  });

  it.each([
    [4, 'Start STOP'],
    [2, 'Start Check the Facts'],
  ])('offers another skill for the strength %i', async (strength, expectedLabel) => {
    await openFollowUpStep();
    await selectStrength(strength);

    await pressControl('Try another');

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });
});
