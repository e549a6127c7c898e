import { act, screen } from '@testing-library/react-native';
import { buildSampleRecording } from '@dev/meditations/sampleRecordings';
import { launchApp, navigateTo, pressControl, typeText } from '@tests/support/launchApp';

export const STREAM = buildSampleRecording({
  id: 'stream',
  title: 'Mettā stream',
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
