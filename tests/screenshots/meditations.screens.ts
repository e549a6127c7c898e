import { addDays, DAY_MS } from '@midpath/core';
import { buildSampleRecording, seedRecordings } from '@dev/meditations/sampleRecordings';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { expect, test } from '@tests/support/browserApp';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import { startAudioServer } from '@tests/support/startAudioServer';

const LONG_TITLE =
  'Sample recording with a long title: settling, listening and opening to what is already here (Part 2)';

let audioServer;

test.beforeAll(async () => {
  audioServer = await startAudioServer();
  const { streamUrl, stalledUrl, missingUrl } = audioServer;
  await seedRecordings(new EmulatorServer().adminFirestore, [
    buildSampleRecording({ id: 'screens-1', title: 'Sample stream', audioPath: streamUrl }),
    buildSampleRecording({
      id: 'screens-2',
      title: 'Sample slow download',
      theme: 'kindness',
      durationSec: 1860,
      audioPath: stalledUrl,
    }),
    buildSampleRecording({
      id: 'screens-3',
      title: LONG_TITLE,
      theme: 'senses',
      durationSec: 1500,
      audioPath: missingUrl,
    }),
  ]);
});

test.afterAll(() => audioServer.close());

test('browsing the library', async ({ app, page }) => {
  await app.signIn();
  await app.navigateTo('Meditations');
  await expect(page.getByText(/^[\d,]+ meditations$/)).toBeVisible();
  await app.captureScreen('meditations');

  await app.pressControl('Breath', 'checkbox');
  await app.pressControl('Any teacher');
  await app.captureScreen('meditations-teachers');
  await app.pressControl('Close');
  await app.pressControl('Any length');
  await app.captureScreen('meditations-lengths');
  await app.pressControl('Up to 5 min', 'radio');
  await app.setOnline(false);
  await app.captureScreen('meditations-filtered-offline');
  await app.setOnline(true);

  await app.getControl('Search meditations', 'searchbox').fill('xylophone');
  await app.captureScreen('meditations-no-match');
  await app.pressControl('Browse meditations');
  await app.pressControl('Favourites', 'radio');
  await app.captureScreen('meditations-favorites-empty');
});

test('playing a built-in practice', async ({ app, page }) => {
  await app.signIn();
  await app.pressControl('Practice', 'tab');
  await app.navigateTo('Meditations');
  await app.pressControl('DBT skills', 'checkbox');
  await app.pressControl(/^Urge surfing,/);
  await app.getControl('Position', 'slider').click({ position: { x: 160, y: 20 } });
  await app.pressControl('Add to favourites');
  await expect(page.getByText(/^Picture it as a swell/)).toBeVisible();
  await app.captureScreen('meditation-player');

  await app.pressControl('Close');
  await app.captureScreen('meditations-mini-player');
  await app.pressControl('Back');
  await app.captureScreen('meditations-mini-player-tabs');

  await app.pressControl('Close the player');
  await app.navigateTo('Meditations');
  await app.pressControl('Favourites', 'radio');
  await app.pressControl(/^Urge surfing,/);
  await app.captureScreen('meditation-player-resumed');
  await app.getControl('Position', 'slider').click({ position: { x: 356, y: 20 } });
  await expect(app.getControl('Play again')).toBeVisible();
  await app.captureScreen('meditation-player-finished');
});

test('streams and downloads', async ({ app, page }) => {
  await app.signIn();
  await app.navigateTo('Meditations');
  await app.getControl('Search meditations', 'searchbox').fill('sample');
  for (const title of ['Sample stream', 'Sample slow download', LONG_TITLE])
    await app.pressControl(`Download ${title}`);
  await app.pressControl('Clear search');
  await app.pressControl('Downloads', 'radio');
  await expect(page.getByText('Downloading, 40%')).toBeVisible();
  await app.captureScreen('meditations-downloads');

  await app.pressControl(/^Sample stream,/);
  await app.pressControl('Forward 15 seconds');
  await app.captureScreen('meditation-player-recording');
  await app.pressControl('Remove the download of Sample stream');
  await app.captureScreen('meditation-remove-download');
  await app.pressControl('Cancel');
  await app.pressControl('Close');

  await app.pressControl(/^Sample recording with/);
  await expect(app.getControl('Retry')).toBeVisible();
  await app.captureScreen('meditation-player-failed');
  await app.pressControl('Hide this recording');
  await app.pressControl('Hidden', 'radio');
  await app.captureScreen('meditations-hidden');
});

test('the silent timer', async ({ app, page }) => {
  await app.signIn();
  await app.navigateTo('Meditations');
  await app.pressControl(/^Silent timer/);
  await app.captureScreen('meditation-timer-sheet');
  await app.pressControl('Start');
  await expect(page.getByRole('timer')).toHaveText(/^9:/);
  await app.captureScreen('meditation-timer');
});

test('history', async ({ app, page }) => {
  const context = await app.signIn();
  await app.navigateTo('MeditationHistory');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await app.captureScreen('meditation-history-empty');

  const sessions = [
    ['midpath-urge-surfing', 'Urge surfing', 300],
    ['midpath-drifting-off', 'Drifting towards sleep', 600],
    ['midpath-kind-word', 'A kind word', 120],
    ['midpath-feet-on-the-floor', 'Feet on the floor', 120],
    ['midpath-resting-with-breath', 'Resting with the breath', 600],
  ];
  await app.server.seedRows(
    sessions.map(([meditationId, title, durationSec], index) =>
      buildSeedRow(context, 'meditationSessions', `session-${index}`, {
        meditationId,
        title,
        durationSec,
        date: addDays(context.today, -index),
        startedAt: context.now - index * DAY_MS,
        listenedSec: index === 1 ? durationSec / 2 : durationSec,
        completed: index !== 1,
      }),
    ),
  );
  await app.pressControl('Back');
  await app.navigateTo('MeditationHistory');
  await expect(page.getByText('Sessions', { exact: true })).toBeVisible();
  await app.captureScreen('meditation-history');
});
