import { updateResumePoints, type ResumePoint } from '@midpath/core';
import { Mutex } from 'async-mutex';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';

const STORAGE_KEY = 'meditationResumePoints';

/** Where one account left its unfinished meditations. Calls take effect in order. */
export class ResumePoints {
  private readonly mutex = new Mutex();

  constructor(private readonly storage: EncryptedStorage) {}

  /** Returns 0 for a meditation without a point. */
  async readPosition(meditationId: string): Promise<number> {
    const points = await this.mutex.runExclusive(() => this.readPoints());
    return points.find((point) => point.meditationId === meditationId)?.positionSec ?? 0;
  }

  savePoint(point: ResumePoint, durationSec: number): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const points = updateResumePoints(await this.readPoints(), point, durationSec);
      await this.storage.writeValue(STORAGE_KEY, points);
    });
  }

  private async readPoints(): Promise<ResumePoint[]> {
    return (await this.storage.readValue<ResumePoint[]>(STORAGE_KEY)) ?? [];
  }
}
