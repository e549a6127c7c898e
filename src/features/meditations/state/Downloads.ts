import type { Meditation } from '@midpath/core';
import type { Services } from '@/services';
import type { DownloadedFile } from '@/services/meditations';
import { ObservableState } from '@/sync';
import { createStallTimer } from './createStallTimer';

export type Download =
  | { status: 'downloading'; percent: number }
  | { status: 'complete'; file: DownloadedFile }
  | { status: 'failed' };

/** One account's downloads, by meditation id. */
export class Downloads extends ObservableState<ReadonlyMap<string, Download>> {
  private readonly abortControllers = new Map<string, AbortController>();
  private loadPromise: Promise<void> | undefined;

  constructor(
    private readonly services: Pick<Services, 'audioFiles' | 'crashReporter' | 'lifecycle'>,
    private readonly uid: string,
  ) {
    super(new Map());
  }

  /** Reads the stored files on the first call. Never rejects. */
  loadFiles(): Promise<void> {
    this.loadPromise ??= this.services.audioFiles
      .loadFiles(this.uid)
      .then((files) =>
        this.setState(
          new Map(files.map((file) => [file.meditationId, { status: 'complete', file }])),
        ),
      )
      .catch(this.services.crashReporter.reportError);
    return this.loadPromise;
  }

  findFile(meditationId: string): DownloadedFile | undefined {
    const download = this.state.get(meditationId);
    return download?.status === 'complete' ? download.file : undefined;
  }

  /** Never rejects: a failure becomes the download's status. */
  async startDownload(meditation: Meditation): Promise<void> {
    const { id } = meditation;
    await this.loadFiles();
    if (this.abortControllers.has(id) || this.findFile(id)) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    this.abortControllers.set(id, abortController);
    this.setDownload(id, { status: 'downloading', percent: 0 });

    const { restartTimer, stopTimer } = createStallTimer(this.services.lifecycle, () => {
      this.cancelDownload(id);
      this.setDownload(id, { status: 'failed' });
    });
    signal.addEventListener('abort', stopTimer);
    const onProgress = (progress: number): void => {
      if (signal.aborted) return;
      restartTimer();
      this.setDownload(id, { status: 'downloading', percent: Math.floor(progress * 100) });
    };
    const file = await this.services.audioFiles
      .downloadFile(this.uid, meditation, { signal, onProgress })
      .catch(() => null);
    if (signal.aborted) return;
    stopTimer();
    this.abortControllers.delete(id);
    this.setDownload(id, file ? { status: 'complete', file } : { status: 'failed' });
  }

  cancelDownload(meditationId: string): void {
    this.abortControllers.get(meditationId)?.abort();
    this.abortControllers.delete(meditationId);
    this.setDownload(meditationId, null);
  }

  cancelAllDownloads(): void {
    for (const meditationId of this.abortControllers.keys()) this.cancelDownload(meditationId);
  }

  async removeDownload(meditationId: string): Promise<void> {
    await this.services.audioFiles.removeFile(this.uid, meditationId);
    this.setDownload(meditationId, null);
  }

  /** Deletes the files of recordings that left the catalogue, which no screen could play or remove. */
  async removeUnlistedDownloads(recordings: readonly Meditation[]): Promise<void> {
    await this.loadFiles();
    const listedIds = new Set(recordings.map(({ id }) => id));
    for (const meditationId of this.state.keys()) {
      if (!listedIds.has(meditationId)) await this.removeDownload(meditationId);
    }
  }

  private setDownload(meditationId: string, download: Download | null): void {
    const downloads = new Map(this.state);
    if (download) downloads.set(meditationId, download);
    else downloads.delete(meditationId);
    this.setState(downloads);
  }
}
