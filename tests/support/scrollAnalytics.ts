import { fireEvent, screen } from '@testing-library/react-native';

/** Scrolls a subscriber's Analytics, which until then draws only its first cards, and waits for the last. */
export async function scrollAnalytics() {
  await screen.findByLabelText(/^Mood, last/);
  const list = screen.getByLabelText('Your progress');
  const size = { width: 390, height: 700 };
  fireEvent(list, 'contentSizeChange', size.width, size.height);
  fireEvent.scroll(list, {
    nativeEvent: { contentOffset: { x: 0, y: 1 }, contentSize: size, layoutMeasurement: size },
  });
  await screen.findByText('Links with your mood');
}
