import { act, screen } from '@testing-library/react-native';
import { STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { buildCardRows } from '@tests/support/cardRows';
import { launchApp, pressControl, waitForServerRows } from '@tests/support/launchApp';

function launchStandardCard() {
  return launchApp({ account: { cardItems: { ...STANDARD_CARD_ITEMS, skills: [] } } });
}

function listCheckedNames() {
  return screen
    .queryAllByRole('radio', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

async function answerActed(label) {
  await pressControl('Acted on any? Yes', 'radio');
  await pressControl(`${label}, acted on it`, 'radio');
}

it('answers nothing by default', async () => {
  await launchStandardCard();

  expect(listCheckedNames()).toEqual([]);
});

describe('"Rest are 0"', () => {
  it('answers only the blanks of its group', async () => {
    await launchStandardCard();
    await pressControl('Self-harm, 2 of 5', 'radio');

    await pressControl('Rest are 0, Urges');

    expect(listCheckedNames()).toEqual([
      'Suicide, 0 of 5',
      'Self-harm, 2 of 5',
      'Quit therapy, 0 of 5',
      'Alcohol or drugs, 0 of 5',
    ]);
  });

  it('is undone without the answers given before and since', async () => {
    await launchStandardCard();
    await pressControl('Suicide, 0 of 5', 'radio');
    await pressControl('Rest are 0, Urges');
    await pressControl('Quit therapy, 3 of 5', 'radio');

    await pressControl('Undo');

    expect(listCheckedNames()).toEqual(['Suicide, 0 of 5', 'Quit therapy, 3 of 5']);
  });
});

it('keeps another phone’s answers when this phone fills the blanks offline', async () => {
  const app = await launchApp();
  act(() => app.services.network.setOnline(false));
  await app.server.seedRows(
    buildCardRows(app, app.today, { targets: { 'self-harm': { rating: 3, acted: true } } }),
  );
  await pressControl('Rest are 0, Urges');
  await pressControl('Acted on any? No', 'radio');
  await pressControl('Rest are 0, Emotions');

  act(() => app.services.network.setOnline(true));

  await waitForServerRows(app, 'entryTargets', [{ rating: 3, acted: true }, { rating: 0 }]);
});

describe('"Acted on any?"', () => {
  it('answers every behavior with No', async () => {
    const app = await launchStandardCard();

    await pressControl('Acted on any? No', 'radio');

    await waitForServerRows(
      app,
      'entryTargets',
      ['alcohol-or-drugs', 'self-harm', 'suicide'].map((targetId) => ({
        targetId,
        acted: false,
        rating: null,
      })),
    );
  });

  it('clears those answers when No is tapped again', async () => {
    await launchStandardCard();
    await pressControl('Acted on any? No', 'radio');

    await pressControl('Acted on any? No', 'radio');

    expect(listCheckedNames()).toEqual([]);
  });

  it('lists the behaviors, unanswered, after Yes', async () => {
    await launchStandardCard();

    await pressControl('Acted on any? Yes', 'radio');

    expect(screen.getAllByRole('radio', { name: /, acted on it$/ })).toHaveLength(3);
    expect(listCheckedNames()).toEqual(['Acted on any? Yes']);
  });

  it('keeps a behavior that was acted on when No answers the rest', async () => {
    const app = await launchStandardCard();
    await answerActed('Alcohol or drugs');

    await pressControl('Acted on any? No', 'radio');

    await waitForServerRows(app, 'entryTargets', [
      { acted: true },
      { acted: false },
      { acted: false },
    ]);
  });

  it('records how many', async () => {
    const app = await launchStandardCard();
    await answerActed('Alcohol or drugs');

    await pressControl('Alcohol or drugs, one more');
    await pressControl('Alcohol or drugs, one more');

    await waitForServerRows(app, 'entryTargets', [{ acted: true, count: 2 }]);
  });

  it('clears the count when the answer changes to No', async () => {
    const app = await launchStandardCard();
    await answerActed('Alcohol or drugs');
    await pressControl('Alcohol or drugs, one more');

    await pressControl('Alcohol or drugs, didn’t act on it', 'radio');

    await waitForServerRows(app, 'entryTargets', [{ acted: false, count: null }]);
  });
});
