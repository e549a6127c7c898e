import { screen } from '@testing-library/react-native';
import { doubleTapControl, getCurrentRoute } from '@tests/support/launchApp';
import { finishPacedBreathing, openRightNow, rateSubject } from '@tests/support/rightNow';

beforeEach(() => openRightNow());

it('leaves the list of urges open', async () => {
  await doubleTapControl('An urge');

  expect(screen.getByRole('radio', { name: 'Suicide' })).toBeOnTheScreen();
});

it('records no strength with the second tap on a subject', async () => {
  await doubleTapControl('Anger', 'Strength 5 of 5', 'radio');

  expect(screen.getByRole('radio', { name: 'Strength 5 of 5' })).not.toBeChecked();
});

it('does not finish the skill that the first tap started', async () => {
  await rateSubject('Anger', 4);

  await doubleTapControl('Start Paced breathing', 'Finish');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('does not start the next skill with the second tap on "Try another"', async () => {
  await rateSubject('Anger', 4);
  await finishPacedBreathing();

  await doubleTapControl('Try another', 'Start STOP');

  expect(getCurrentRoute().name).toBe('RightNow');
});
