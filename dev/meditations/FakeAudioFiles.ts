import type { Meditation } from '@midpath/core';
import type { AudioFiles, DownloadedFile, DownloadOptions } from '@/services/meditations';

const BYTE_COUNT = 4_200_000;

export class FakeAudioFiles implements AudioFiles {
  /** Stands in for the transfer. It can report progress, wait or throw. */
  runTransfer: ((options: DownloadOptions) => unknown) | undefined;
  private files: (DownloadedFile & { uid: string })[] = [];

  async loadFiles(uid: string): Promise<DownloadedFile[]> {
    return this.files.filter((file) => file.uid === uid);
  }

  async downloadFile(
    uid: string,
    { id }: Meditation,
    options: DownloadOptions,
  ): Promise<DownloadedFile> {
    await this.runTransfer?.(options);
    if (options.signal.aborted) throw new Error('download was aborted');
    const file = { uid, meditationId: id, uri: `file:///${id}.mp3`, byteCount: BYTE_COUNT };
    this.files.push(file);
    return file;
  }

  async removeFile(uid: string, meditationId: string): Promise<void> {
    this.files = this.files.filter(
      (file) => file.uid !== uid || file.meditationId !== meditationId,
    );
  }

  async removeAllFiles(): Promise<void> {
    this.files = [];
  }
}
