import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { AudioFiles, DownloadedFile } from './MeditationServices';

const ROOT_DIRECTORY_NAME = 'meditations';
const PARTIAL_EXTENSION = '.partial';
/** 4 kbit/s. Anything smaller is an error page that came with HTTP status 200. */
const MIN_BYTES_PER_SEC = 500;

function getAccountDirectory(uid: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, uid);
}

function listFiles(uid: string): File[] {
  const directory = getAccountDirectory(uid);
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

function describeFile({ name, extension, uri, size }: File): DownloadedFile {
  return { meditationId: name.slice(0, -extension.length), uri, byteCount: size };
}

/** iOS picks the decoder of a local file by its extension. */
function getAudioExtension(url: string): string {
  return /\.(m4a|mp4|aac|wav)(?=$|\?)/i.exec(url)?.[0] ?? '.mp3';
}

export const phoneAudioFiles: AudioFiles = {
  async loadFiles(uid) {
    for (const file of listFiles(uid)) {
      if (file.extension === PARTIAL_EXTENSION) file.delete();
    }
    return listFiles(uid).map(describeFile);
  },

  async downloadFile(uid, { id, audioPath, durationSec }, { signal, onProgress }) {
    const directory = getAccountDirectory(uid);
    directory.create({ intermediates: true, idempotent: true });
    // Android streams into the destination, so the file gets its final name only when complete.
    const partialFile = new File(directory, randomUUID() + PARTIAL_EXTENSION);
    const completeFile = new File(directory, id + getAudioExtension(audioPath));
    let minByteCount = durationSec * MIN_BYTES_PER_SEC;
    const task = File.createDownloadTask(audioPath, partialFile, {
      // On iOS, a foreground session stops when the screen locks.
      sessionType: 'background',
      signal,
      onProgress({ bytesWritten, totalBytes }) {
        minByteCount = Math.max(minByteCount, totalBytes);
        onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0);
      },
    });
    try {
      await task.downloadAsync();
      if (signal.aborted) throw new Error('download was aborted');
      if (partialFile.size < minByteCount)
        throw new Error(
          `download has ${partialFile.size} bytes, expected at least ${minByteCount}`,
        );
      partialFile.moveSync(completeFile, { overwrite: true });
    } catch (error) {
      if (partialFile.exists) partialFile.delete();
      throw error;
    } finally {
      task.release();
    }
    return describeFile(completeFile);
  },

  async removeFile(uid, meditationId) {
    listFiles(uid)
      .find((file) => describeFile(file).meditationId === meditationId)
      ?.delete();
  },

  async removeAllFiles() {
    const rootDirectory = new Directory(Paths.document, ROOT_DIRECTORY_NAME);
    if (rootDirectory.exists) rootDirectory.delete();
  },
};
