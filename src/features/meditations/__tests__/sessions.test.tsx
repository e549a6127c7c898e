import { screen } from '@testing-library/react-native';
import { navigateTo, pressControl, restartApp, waitForServerRows } from '@tests/support/launchApp';
import { advancePlayback, openPlayer, PRACTICE, reportTrackState, STREAM } from './openLibrary';

async function closePlayer() {
  await pressControl('Close');
  await pressControl('Close the player');
}

it('completes a session that is left 8 s before the end of 20 minutes', async () => {
  const app = await openPlayer(STREAM);
  await advancePlayback(app.services, 1192);

  await closePlayer();

  await waitForServerRows(app, 'meditationSessions', [{ listenedSec: 1192, completed: true }]);
});

it('gives no credit for the time that a seek skips', async () => {
  const app = await openPlayer(STREAM);
  await advancePlayback(app.services, 60);

  await reportTrackState(app.services, { positionSec: 1199 });
  await reportTrackState(app.services, { status: 'finished' });

  await waitForServerRows(app, 'meditationSessions', [{ durationSec: 1200, listenedSec: 61 }]);
});

it('does not complete a session that seeks to the end and back', async () => {
  const app = await openPlayer(STREAM);
  await reportTrackState(app.services, { positionSec: 1195 });
  await reportTrackState(app.services, { positionSec: 0 });

  await closePlayer();

  await waitForServerRows(app, 'meditationSessions', [{ completed: false }]);
});

it('keeps one session across a pause', async () => {
  const app = await openPlayer(STREAM);
  await advancePlayback(app.services, 60);
  await pressControl('Pause');
  await pressControl('Play');
  await advancePlayback(app.services, 40);

  await closePlayer();

  await waitForServerRows(app, 'meditationSessions', [{ listenedSec: 100, completed: false }]);
});

it('shows a partial session in the history after a killed app', async () => {
  const { services } = await openPlayer(STREAM);
  await advancePlayback(services, 360);

  await restartApp(services);
  await navigateTo('MeditationHistory');

  expect(await screen.findByText(/ · 6 of 20\smin$/)).toBeOnTheScreen();
});

it('does not log a preview of a few seconds', async () => {
  const { services } = await openPlayer(STREAM);
  await advancePlayback(services, 12);

  await closePlayer();
  await pressControl('History');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

it('counts a replay as a second session in the history', async () => {
  const { services } = await openPlayer(PRACTICE);
  await reportTrackState(services, { status: 'finished' });
  await pressControl('Play again');
  await reportTrackState(services, { status: 'finished' });

  await navigateTo('MeditationHistory');

  expect(await screen.findByLabelText('2 sessions')).toBeOnTheScreen();
});

it('rates the skill of a finished DBT practice through "I used this"', async () => {
  const app = await openPlayer(PRACTICE);
  await reportTrackState(app.services, { status: 'finished' });

  await pressControl('I used this');
  await pressControl(/^5,/, 'radio');

  await waitForServerRows(app, 'entrySkills', [{ skillId: 'urge-surfing', rating: 5 }]);
});

it('does not offer "I used this" after an outside recording', async () => {
  const { services } = await openPlayer(STREAM);

  await reportTrackState(services, { status: 'finished' });

  expect(screen.queryByRole('button', { name: 'I used this' })).toBeNull();
});

it('leaves no mini player after a finished session is closed', async () => {
  const { services } = await openPlayer(PRACTICE);
  await reportTrackState(services, { status: 'finished' });

  await pressControl('Close');

  expect(screen.queryByRole('button', { name: /^Open the player/ })).toBeNull();
});
