import { act, screen } from '@testing-library/react-native';
import { BUILT_IN_PRACTICES } from '@content/meditations';
import { buildSampleRecording } from '@dev/meditations/sampleRecordings';
import { launchApp, navigateTo, pressControl, typeText } from '@tests/support/launchApp';

export const PRACTICE = BUILT_IN_PRACTICES.find(({ title }) => title === 'Urge surfing');

export const STREAM = buildSampleRecording({
  id: 'stream',
  title: 'Mettā recording',
  theme: 'kindness',
  durationSec: 1200,
});

/** Opens the library of a free account, with `STREAM` in the catalogue. */
export async function openLibrary() {
  const app = await launchApp({
    configure: ({ remoteCatalogue }) => remoteCatalogue.writeDocuments([STREAM]),
  });
  await navigateTo('Meditations');
  await screen.findByText('25 meditations');
  return app;
}

export async function playMeditation(title) {
  await typeText('Search meditations', title);
  await pressControl(new RegExp(`^${title},`));
  await screen.findByRole('adjustable', { name: 'Position' });
}

export function reportTrackState({ audioOutput }, changes) {
  return act(async () => audioOutput.lastTrack.reportState(changes));
}

export function failTrack({ audioOutput }) {
  return act(async () => audioOutput.lastTrack.options.onFailure());
}

export async function openPlayer({ title }) {
  const app = await openLibrary();
  await playMeditation(title);
  return app;
}

/** Moves the clock and the track's position forward together, as listening does. */
export function advancePlayback(services, durationSec) {
  services.clock.offsetMs += durationSec * 1000;
  const positionSec = services.audioOutput.lastTrack.state.positionSec + durationSec;
  return reportTrackState(services, { positionSec });
}

export function listVisibleTitles() {
  return screen
    .queryAllByLabelText(/ · \d+\smin/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}
