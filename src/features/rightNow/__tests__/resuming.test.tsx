import { MINUTE_MS } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import { resumeAppAfter } from '@tests/support/phoneStates';
import { finishPacedBreathing, openRightNow, rateSubject } from '@tests/support/rightNow';

it.each([
  [20, 'How is it now?'],
  [60, 'What’s here?'],
])('after %d minutes in the background asks "%s"', async (minuteCount, expectedTitle) => {
  const { services } = await openRightNow();
  await rateSubject('Anger', 4);
  await finishPacedBreathing();

  await resumeAppAfter(services, minuteCount * MINUTE_MS);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
