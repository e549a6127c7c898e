import { act, screen, waitFor } from '@testing-library/react-native';
import { navigateTo, pressControl, restartApp, typeText } from '@tests/support/launchApp';
import { createDeferred } from '@tests/support/waitUntil';
import { STALL_TIMEOUT_MS } from '../state/createStallTimer';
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

describe('a transfer that never ends', () => {
  afterEach(() => jest.useRealTimers());

  async function startPendingTransfer() {
    const runTransfer = jest.fn(() => createDeferred().promise);
    const { services } = await startDownload(runTransfer);
    const [{ onProgress, signal }] = runTransfer.mock.lastCall;
    jest.useFakeTimers();
    act(() => onProgress(0));
    return { services, onProgress, signal };
  }

  it('is aborted, and shown as failed, after the stall timeout', async () => {
    const { signal } = await startPendingTransfer();

    act(() => jest.advanceTimersByTime(STALL_TIMEOUT_MS));

    expect(signal.aborted).toBe(true);
    expect(screen.getByText('Download didn’t finish')).toBeOnTheScreen();
  });

  it('continues while data arrives', async () => {
    const { onProgress, signal } = await startPendingTransfer();

    act(() => {
      jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
      onProgress(0.01);
      jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    });

    expect(signal.aborted).toBe(false);
  });

  it('does not count time in the background', async () => {
    const { services, signal } = await startPendingTransfer();

    act(() => {
      services.lifecycle.setState('background');
      jest.advanceTimersByTime(2 * STALL_TIMEOUT_MS);
    });

    expect(signal.aborted).toBe(false);
  });
});
