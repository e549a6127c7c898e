import { screen } from '@testing-library/react-native';
import { pressControl, waitForServerRows } from '@tests/support/launchApp';
import { advancePlayback, openLibrary, reportTrackState } from './openLibrary';

async function openTimerSheet(minuteCount) {
  const app = await openLibrary();
  await pressControl(/^Silent timer/);
  await pressControl(`${minuteCount} min`, 'radio');
  return app;
}

async function startTimer(minuteCount) {
  const app = await openTimerSheet(minuteCount);
  await pressControl('Start');
  await screen.findByRole('timer');
  return app;
}

it('goes no lower than 1 minute', async () => {
  await openTimerSheet(3);

  await pressControl('One minute less');
  await pressControl('One minute less');

  expect(screen.getByRole('button', { name: 'One minute less' })).toBeDisabled();
});

it('goes no higher than 60 minutes', async () => {
  await openTimerSheet(60);

  expect(screen.getByRole('button', { name: 'One minute more' })).toBeDisabled();
});

it('counts down with the track’s position', async () => {
  const { services } = await startTimer(5);

  await advancePlayback(services, 90);

  expect(screen.getByRole('timer')).toHaveTextContent('3:30');
});

it('logs its length without the closing bell', async () => {
  const app = await startTimer(5);

  await advancePlayback(app.services, 309);
  await reportTrackState(app.services, { status: 'finished' });

  await waitForServerRows(app, 'meditationSessions', [
    { title: 'Silent timer', durationSec: 300, listenedSec: 300, completed: true },
  ]);
});

it('starts at its full length after one that was ended early', async () => {
  const { services } = await startTimer(5);
  await advancePlayback(services, 90);
  await pressControl('End now');

  await pressControl(/^Silent timer/);
  await pressControl('Start');

  expect(await screen.findByRole('timer')).toHaveTextContent('5:00');
});
