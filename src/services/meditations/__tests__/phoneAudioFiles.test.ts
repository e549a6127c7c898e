import { Directory, File, Paths } from 'expo-file-system';
import { phoneAudioFiles } from '../phoneAudioFiles';

const MEDITATION = { id: 'abc', audioPath: 'https://audio.invalid/a.mp3', durationSec: 2 };
const BYTE_COUNT = 4000;

afterEach(() => phoneAudioFiles.removeAllFiles());

/** Replaces the network transfer. The files are in expo-file-system's own in-memory mock. */
function mockTransfer({ bytesWritten = BYTE_COUNT, totalBytes = BYTE_COUNT, afterWrite } = {}) {
  return jest
    .spyOn(File, 'createDownloadTask')
    .mockImplementation((_url, file, { onProgress }) => ({
      async downloadAsync() {
        file.write(new Uint8Array(bytesWritten));
        onProgress({ bytesWritten, totalBytes });
        await afterWrite?.();
        // As in NetworkTasks.ts, the last event states the file's size, even if it is truncated.
        onProgress({ bytesWritten, totalBytes: bytesWritten });
        return file;
      },
      release: jest.fn(),
    }));
}

function downloadFile(options, meditation = MEDITATION) {
  return phoneAudioFiles.downloadFile('user', meditation, {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...options,
  });
}

function listFileNames() {
  return new Directory(Paths.document, 'meditations', 'user').list().map(({ name }) => name);
}

it('lists a completed download', async () => {
  mockTransfer();

  const file = await downloadFile();

  expect(file).toEqual({
    meditationId: 'abc',
    uri: expect.stringMatching(/\/abc\.mp3$/),
    byteCount: BYTE_COUNT,
  });
  expect(await phoneAudioFiles.loadFiles('user')).toEqual([file]);
});

it('uses a background session', async () => {
  const createTask = mockTransfer();

  await downloadFile();

  expect(createTask.mock.lastCall[2]).toMatchObject({ sessionType: 'background' });
});

it('reports data that arrives without a stated length', async () => {
  const onProgress = jest.fn();
  mockTransfer({ totalBytes: -1 });

  await downloadFile({ onProgress });

  expect(onProgress).toHaveBeenCalledWith(0);
});

it('reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  mockTransfer({ bytesWritten: 1000, afterWrite: () => new Promise(() => undefined) });

  void downloadFile({ onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('keeps the audio format’s extension', async () => {
  mockTransfer();

  await downloadFile({}, { ...MEDITATION, audioPath: 'https://audio.invalid/a.m4a?v=2' });

  expect(listFileNames()).toEqual(['abc.m4a']);
});

it.each([
  ['the connection fails', { afterWrite: () => Promise.reject(new Error('connection reset')) }],
  ['the file is shorter than its stated length', { bytesWritten: 3000 }],
  ['the response is too small to be the audio', { bytesWritten: 200, totalBytes: -1 }],
])('leaves no file when %s', async (_description, transfer) => {
  mockTransfer(transfer);

  await expect(downloadFile()).rejects.toThrow();

  expect(listFileNames()).toEqual([]);
});

it('leaves no file when it is aborted as the transfer ends', async () => {
  const abortController = new AbortController();
  mockTransfer({ afterWrite: () => abortController.abort() });

  await expect(downloadFile({ signal: abortController.signal })).rejects.toThrow('aborted');

  expect(listFileNames()).toEqual([]);
});

it('deletes, and does not list, the partial file of an interrupted process', async () => {
  mockTransfer({ afterWrite: () => new Promise(() => undefined) });
  void downloadFile();
  expect(listFileNames()).toHaveLength(1);

  expect(await phoneAudioFiles.loadFiles('user')).toEqual([]);
  expect(listFileNames()).toEqual([]);
});

it('does not list another account’s download', async () => {
  mockTransfer();
  await downloadFile();

  expect(await phoneAudioFiles.loadFiles('otherUser')).toEqual([]);
});

it('removes only the requested file', async () => {
  mockTransfer();
  await downloadFile();
  await downloadFile({}, { ...MEDITATION, id: 'abcd' });

  await phoneAudioFiles.removeFile('user', 'abc');

  expect(listFileNames()).toEqual(['abcd.mp3']);
});

it('removes all files', async () => {
  mockTransfer();
  await downloadFile();

  await phoneAudioFiles.removeAllFiles();

  expect(await phoneAudioFiles.loadFiles('user')).toEqual([]);
});
