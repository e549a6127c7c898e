import { screen } from '@testing-library/react-native';
import { pressControl } from '@tests/support/launchApp';
import { listVisibleTitles, openPlayer, PRACTICE, STREAM } from './openLibrary';

async function hideRecording() {
  const app = await openPlayer(STREAM);
  await pressControl('Hide this recording');
  return app;
}

it('says that a recording is not DBT material', async () => {
  await openPlayer(STREAM);

  expect(screen.getByText(/This isn’t DBT material/)).toBeOnTheScreen();
});

it('shows no such note on a built-in practice', async () => {
  await openPlayer(PRACTICE);

  expect(screen.queryByText(/DBT material/)).toBeNull();
});

it('stops a recording that is hidden', async () => {
  const { services } = await hideRecording();

  expect(services.audioOutput.lastTrack.isReleased).toBe(true);
});

it('leaves a hidden recording out of the library', async () => {
  await hideRecording();

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

it('lists the recording again after Undo', async () => {
  await hideRecording();

  await pressControl('Undo');

  expect(listVisibleTitles()).toEqual([STREAM.title]);
});

it('lists the recording again after it is shown from Hidden', async () => {
  await hideRecording();
  await pressControl('Hidden', 'radio');

  await pressControl(`Show ${STREAM.title} again`);
  await pressControl('All', 'radio');

  expect(listVisibleTitles()).toEqual([STREAM.title]);
});
