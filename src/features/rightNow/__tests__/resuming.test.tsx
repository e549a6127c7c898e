import { MINUTE_MS } from '@midpath/core';
import { act, screen } from '@testing-library/react-native';
import { finishPacedBreathing, openRightNow, rateSubject } from '@tests/support/rightNow';

it.each([
  [20, 'How is it now?'],
  [60, 'What’s here?'],
])('after %d minutes in the background asks "%s"', async (minuteCount, expectedTitle) => {
  const { clock, lifecycle } = (await openRightNow()).services;
  await rateSubject('Anger', 4);
  await finishPacedBreathing();

  await act(async () => lifecycle.setState('background'));
  clock.offsetMs += minuteCount * MINUTE_MS;
  await act(async () => lifecycle.setState('active'));

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
