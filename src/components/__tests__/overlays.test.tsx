import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, ScrollView } from 'react-native';
import { launchApp, navigateTo, pressControl, typeText } from '@tests/support/launchApp';
import { openRightNow, rateSubject } from '@tests/support/rightNow';

async function openNameSheet() {
  const { services } = await launchApp();
  await navigateTo('Settings');
  await pressControl(/^Your name/);
  return services;
}

function getFocusedProps({ screenReader }) {
  return screenReader.focusElement.mock.lastCall[0].props;
}

it('moves the screen reader’s focus into a sheet', async () => {
  const services = await openNameSheet();

  expect(services.screenReader.focusElement).toHaveBeenCalledTimes(1);
});

it('returns the screen reader’s focus to the control that opened a sheet', async () => {
  const services = await openNameSheet();

  await pressControl('Close');

  expect(getFocusedProps(services).accessibilityLabel).toMatch(/^Your name/);
});

it('announces a field’s error', async () => {
  await openNameSheet();

  await typeText('Name', 'a'.repeat(61));
  await pressControl('Save');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('61 characters'),
    ),
  );
});

it('scrolls a sheet’s focused field into view when the keyboard shortens the sheet', async () => {
  await openNameSheet();
  const field = screen.getByLabelText('Name');
  const target = { measureLayout: (_content, onMeasured) => onMeasured(0, 300, 200, 50) };
  const content = screen.UNSAFE_getAllByType(ScrollView).pop().findByProps({ collapsable: false });

  fireEvent(content, 'focus', { target });
  fireEvent(field, 'layout', { nativeEvent: { layout: { height: 200 } } });

  const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
  expect([y <= 300, y + 200 >= 350]).toEqual([true, true]);
});

describe('when the text becomes large while a sheet of the footer is open', () => {
  const NOTE_LABEL = 'What’s going on?';
  const FOOTER_BUTTON_NAME = 'Add a line to my note';

  function setFontScale(fontScale) {
    return act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
  }

  beforeEach(async () => {
    await setFontScale(1);
    await openRightNow();
    await rateSubject('Anger', 4);
    await pressControl(FOOTER_BUTTON_NAME);
  });

  it('keeps the sheet open with its text', async () => {
    await typeText(NOTE_LABEL, 'Call with Dad');

    await setFontScale(2);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Call with Dad');
  });

  it('moves the footer into the scrolling content once the sheet closes', async () => {
    await setFontScale(2);

    await pressControl('Close');

    const content = within(
      screen.UNSAFE_getAllByProps({ keyboardDismissMode: 'interactive' }).pop(),
    );
    expect(content.getByRole('button', { name: FOOTER_BUTTON_NAME })).toBeOnTheScreen();
  });
});
