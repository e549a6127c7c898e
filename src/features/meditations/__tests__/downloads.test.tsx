import { act, screen, waitFor } from '@testing-library/react-native';
import { navigateTo, pressControl, restartApp, typeText } from '@tests/support/launchApp';
import { createDeferred } from '@tests/support/waitUntil';
import { failTrack, openLibrary, playMeditation, STREAM } from './openLibrary';

async function startDownload(runTransfer) {
  const app = await openLibrary();
  app.services.audioFiles.runTransfer = runTransfer;
  await typeText('Search meditations', STREAM.title);
  await pressControl(`Download ${STREAM.title}`);
  return app;
}

it('shows the progress of a download', async () => {
  await startDownload(({ onProgress }) => {
    onProgress(0.425);
    return createDeferred().promise;
  });

  expect(await screen.findByText('Downloading, 42%')).toBeOnTheScreen();
});

it('keeps nothing of a cancelled download', async () => {
  const transfer = createDeferred();
  const { services, uid } = await startDownload(() => transfer.promise);

  await pressControl(`Cancel the download of ${STREAM.title}`);
  await act(async () => transfer.resolve());

  await pressControl('Downloads', 'radio');
  expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
  expect(await services.audioFiles.loadFiles(uid)).toEqual([]);
});

it('reports a failed download and completes it on a second attempt', async () => {
  await startDownload(jest.fn().mockRejectedValueOnce(new Error('connection reset')));
  await screen.findByText('Download didn’t finish');

  await pressControl(`Download ${STREAM.title}`);

  expect(await screen.findByText('Downloaded')).toBeOnTheScreen();
});

it('removes a download after confirmation', async () => {
  const { services, uid } = await startDownload();

  await pressControl(`Remove the download of ${STREAM.title}`);
  await pressControl('Remove download');

  expect(await services.audioFiles.loadFiles(uid)).toEqual([]);
});

it('offers the download when the stream fails', async () => {
  const { services } = await openLibrary();
  await playMeditation(STREAM.title);
  await pressControl(`Download ${STREAM.title}`);
  await failTrack(services);

  await pressControl('Play the download');

  expect(services.audioOutput.lastTrack.options.audioPath).toBe('file:///stream.mp3');
});

it('deletes the download of a recording that left the catalogue', async () => {
  const { services, uid } = await startDownload();
  await screen.findByText('Downloaded');
  services.remoteCatalogue.writeDocuments([{ ...STREAM, isRemoved: true }]);

  await restartApp(services);
  await navigateTo('Meditations');

  await waitFor(async () => expect(await services.audioFiles.loadFiles(uid)).toEqual([]));
});
