import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PublicNavigator } from '@/navigation/PublicNavigator';
import { ServicesContext } from '@/services';
import { phoneScreenReader } from '../phoneScreenReader';
import { PhoneTimePicker } from '../PhoneTimePicker';

function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <ServicesContext value={{ screenReader: phoneScreenReader }}>
      <PublicNavigator>
        <PhoneTimePicker label="Reminder time" time="20:00" {...handlers} />
      </PublicNavigator>
    </ServicesContext>,
  );
  const nativeProps =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  return { ...handlers, nativeProps };
}

it('confirms the picked wall-clock time', () => {
  const { onConfirm, nativeProps } = renderPicker();

  act(() => nativeProps.onValueChange({}, new Date('2000-01-01T07:30:00Z')));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['07:30']]);
});

it('keeps the stored time when it is dismissed', () => {
  const { onConfirm, onDismiss, nativeProps } = renderPicker();

  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else nativeProps.onDismiss();

  expect(onDismiss).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
