import { act, screen } from '@testing-library/react-native';
import { STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { launchApp, pressControl, waitForServerRows } from '@tests/support/launchApp';

/** React gives an element a new props object whenever the component that creates it renders. */
function listLabelledProps() {
  return screen.root
    .findAll(
      (element) => typeof element.type === 'string' && Boolean(element.props.accessibilityLabel),
    )
    .map(({ props }) => props);
}

it.each(['Shame', 'Self-harm'])(
  'renders no other control when %s is rated, saved and synced',
  async (label) => {
    const app = await launchApp({
      account: { cardItems: STANDARD_CARD_ITEMS, historyDayCount: 30 },
    });
    await pressControl('Mood 3, Okay', 'radio');
    await waitForServerRows(
      app,
      'diaryEntries',
      expect.arrayContaining([expect.objectContaining({ date: app.today })]),
    );
    const propsBefore = new Set(listLabelledProps());

    await pressControl(`${label}, 2 of 5`, 'radio');
    await waitForServerRows(
      app,
      'entryTargets',
      expect.arrayContaining([expect.objectContaining({ date: app.today })]),
    );
    await act(() => new Promise(setImmediate));

    const renderedLabels = listLabelledProps()
      .filter((props) => !propsBefore.has(props))
      .map(({ accessibilityLabel }) => accessibilityLabel);
    expect(renderedLabels).toEqual([0, 1, 2, 3, 4, 5].map((rating) => `${label}, ${rating} of 5`));
  },
);
