import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { launchApp, navigateTo, pressControl, typeText } from '@tests/support/launchApp';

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
