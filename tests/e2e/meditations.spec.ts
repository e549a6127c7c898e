import { randomUUID } from 'node:crypto';
import { buildSampleRecording, seedRecordings } from '@dev/meditations/sampleRecordings';
import { test as appTest, expect } from '@tests/support/browserApp';
import { startAudioServer } from '@tests/support/startAudioServer';

const test = appTest.extend({
  /** A catalogue recording whose audio is on loopback. */
  stream: async ({ app }, runTest) => {
    const audioServer = await startAudioServer();
    const id = randomUUID();
    const recording = buildSampleRecording({
      id,
      title: `Stream ${id.slice(0, 8)}`,
      audioPath: audioServer.streamUrl,
    });
    await seedRecordings(app.server.adminFirestore, [recording]);
    await runTest({ ...recording, closeServer: audioServer.close });
    await seedRecordings(app.server.adminFirestore, [{ ...recording, isRemoved: true }]);
    audioServer.close();
  },
});

async function searchLibrary(app, title) {
  await app.navigateTo('Meditations');
  await app.getControl('Search meditations', 'searchbox').pressSequentially(title);
}

async function openMeditation(app, title) {
  await searchLibrary(app, title);
  await app.pressControl(new RegExp(`^${title},`));
}

async function readPositionSec(app) {
  return Number(await app.getControl('Position', 'slider').getAttribute('aria-valuenow'));
}

async function playSeekAndFinish(app) {
  const slider = app.getControl('Position', 'slider');
  await expect.poll(() => readPositionSec(app)).toBeGreaterThan(0);
  await app.pressControl('Pause');
  const { x, y, width } = await slider.boundingBox();

  await slider.click();
  await expect.poll(() => readPositionSec(app)).toBe(60);
  await app.pressControl('Forward 15 seconds');
  await expect.poll(() => readPositionSec(app)).toBe(75);

  await app.page.mouse.move(x + width / 2, y + 20);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width * 0.975, y + 20, { steps: 5 });
  await app.page.mouse.up();
  await expect.poll(() => readPositionSec(app)).toBe(117);

  await app.pressControl('Play');
  await expect(app.getControl('Play again')).toBeVisible();
}

test('a built-in practice plays, seeks and logs one session', async ({ app }) => {
  const { uid } = await app.signIn();
  await openMeditation(app, 'Feet on the floor');

  await playSeekAndFinish(app);

  await expect
    .poll(() => app.server.listRows(uid, 'meditationSessions'))
    .toMatchObject([{ meditationId: 'midpath-feet-on-the-floor', completed: true }]);
});

for (const [title, durationSec] of [
  ['Urge surfing', 300],
  ['A gentle body scan', 600],
]) {
  test(`the bundled track of ${durationSec} seconds decodes`, async ({ app }) => {
    await app.signIn();

    await openMeditation(app, title);

    await expect.poll(() => readPositionSec(app)).toBeGreaterThan(0);
    await expect(app.getControl('Position', 'slider')).toHaveAttribute(
      'aria-valuemax',
      String(durationSec),
    );
  });
}

test('a stream plays, seeks and logs one session', async ({ app, stream }) => {
  const { uid } = await app.signIn();
  await openMeditation(app, stream.title);

  await playSeekAndFinish(app);

  await expect
    .poll(() => app.server.listRows(uid, 'meditationSessions'))
    .toMatchObject([{ meditationId: stream.id, completed: true }]);
});

test('a stream whose server is down says that it cannot play', async ({ app, page, stream }) => {
  await app.signIn();
  stream.closeServer();

  await openMeditation(app, stream.title);

  await expect(page.getByText('Can’t play right now').last()).toBeVisible();
});

test('a download plays after an offline cold start', async ({ app, page, stream, baseURL }) => {
  await app.signIn();
  await searchLibrary(app, stream.title);
  await app.pressControl(`Download ${stream.title}`);
  await expect(page.getByText('Downloaded')).toBeVisible();

  // Only the app's own bundle stays reachable, as it is on a phone.
  stream.closeServer();
  await page.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort(),
  );
  await page.goto('/');
  await expect(app.getControl('Crisis')).toBeVisible();
  await openMeditation(app, stream.title);

  await expect.poll(() => readPositionSec(app)).toBeGreaterThan(0);
});
