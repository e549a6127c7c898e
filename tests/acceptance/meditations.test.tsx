import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { playMeditation, reportTrackState } from '@/features/meditations/__tests__/openLibrary';
import { buildSampleRecording, seedRecordings } from '@dev/meditations/sampleRecordings';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import {
  launchApp,
  navigateTo,
  pressControl,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

const server = new EmulatorServer();
let recording;

beforeEach(async () => {
  const id = randomUUID();
  recording = buildSampleRecording({ id, title: `Stream ${id.slice(0, 8)}` });
  await seedRecordings(server.adminFirestore, [recording]);
});

afterEach(() => seedRecordings(server.adminFirestore, [{ ...recording, isRemoved: true }]));

it('a free account’s favourite and finished session reach the server', async () => {
  const app = await launchApp({ server });
  await navigateTo('Meditations');
  await playMeditation(recording.title);

  await pressControl('Add to favourites');
  await reportTrackState(app.services, { status: 'finished' });

  await waitForServerRows(app, 'meditationFavorites', [{ meditationId: recording.id }]);
  await waitForServerRows(app, 'meditationSessions', [
    { meditationId: recording.id, completed: true },
  ]);
});

it('a cached catalogue receives a later change', async () => {
  await launchApp({ server });
  await navigateTo('Meditations');
  await typeText('Search meditations', recording.title);
  await screen.findByText(recording.title);
  await pressControl('Back');

  await seedRecordings(server.adminFirestore, [
    { ...recording, title: `${recording.title} renamed` },
  ]);
  await navigateTo('Meditations');
  await typeText('Search meditations', recording.title);

  expect(await screen.findByText(`${recording.title} renamed`)).toBeOnTheScreen();
});

it('a download plays after an offline cold start', async () => {
  const { services } = await launchApp({ server });
  await navigateTo('Meditations');
  await typeText('Search meditations', recording.title);
  await pressControl(`Download ${recording.title}`);
  await screen.findByText('Downloaded');

  act(() => services.network.setOnline(false));
  await restartApp(services);
  await navigateTo('Meditations');
  await playMeditation(recording.title);

  expect(services.audioOutput.lastTrack.options.audioPath).toBe(`file:///${recording.id}.mp3`);
});
