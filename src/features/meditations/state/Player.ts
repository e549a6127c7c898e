import { buildCreateEdit, type Meditation } from '@midpath/core';
import { i18n } from '@/i18n';
import type { Services } from '@/services';
import { getToday } from '@/services/device/getToday';
import type { Track, TrackState, TrackStatus } from '@/services/meditations';
import { ObservableState, type Account } from '@/sync';
import type { Downloads } from './Downloads';
import { ResumePoints } from './ResumePoints';

/** iOS reports no error when a stream stalls. */
const LOADING_TIMEOUT_MS = 30_000;
const RESUME_SAVE_INTERVAL_SEC = 10;

export interface Playback {
  meditation: Meditation;
  status: TrackStatus | 'failed';
  positionSec: number;
  durationSec: number;
  startedAt: number;
  isFromDownload: boolean;
  /** True from a start at a saved position until the first seek. */
  isResumed: boolean;
}

type PlayerServices = Pick<Services, 'audioOutput' | 'clock' | 'crashReporter' | 'createId'>;

/** Plays one meditation at a time for one account, remembers its position, and logs it when it finishes. */
export class Player extends ObservableState<Playback | null> {
  private readonly resumePoints: ResumePoints;
  private track: Track | null = null;
  private loadingTimer: ReturnType<typeof setTimeout> | undefined;
  private savedPositionSec = 0;
  private requestedMeditation: Meditation | null = null;

  constructor(
    private readonly services: PlayerServices,
    private readonly account: Account,
    private readonly downloads: Downloads,
  ) {
    super(null);
    this.resumePoints = new ResumePoints(account.storage.local);
  }

  /** Plays `meditation` from where it was left. Never rejects. */
  async startMeditation(meditation: Meditation): Promise<void> {
    this.requestedMeditation = meditation;
    const [positionSec] = await Promise.all([
      this.resumePoints.readPosition(meditation.id).catch(this.services.crashReporter.reportError),
      this.downloads.loadFiles(),
    ]);
    // Another start, or a sign-out, can happen during the reads.
    if (this.requestedMeditation !== meditation) return;
    if (this.state?.meditation.id === meditation.id) return this.play();
    this.saveResumePoint();
    this.startTrack(meditation, positionSec ?? 0);
  }

  /** Resumes, retries after a failure, or starts a new session after the end. */
  play(): void {
    if (!this.state) return;
    const { meditation, status, positionSec, startedAt } = this.state;
    if (status === 'finished') this.startTrack(meditation, 0);
    if (status === 'failed') this.startTrack(meditation, positionSec, startedAt);
    if (status === 'paused') {
      this.updatePlayback({ status: 'loading' });
      this.track?.play();
    }
  }

  pause(): void {
    if (!this.track) return;
    this.track.pause();
    this.updatePlayback({ status: 'paused' });
    this.saveResumePoint();
  }

  seekTo(requestedSec: number): void {
    if (!this.state || this.state.status === 'finished') return;
    // A player that is moved to the very end may never report that it finished.
    const positionSec = Math.max(0, Math.min(requestedSec, this.state.durationSec - 1));
    this.updatePlayback({ positionSec, isResumed: false });
    this.track?.seekTo(positionSec);
  }

  seekBy(offsetSec: number): void {
    if (this.state) this.seekTo(this.state.positionSec + offsetSec);
  }

  /** Stops, and keeps the position for the next start. */
  closePlayback(): void {
    this.saveResumePoint();
    this.discardPlayback();
  }

  /** Stops without writing to the account's storage, which may have been deleted. */
  discardPlayback(): void {
    this.requestedMeditation = null;
    this.releaseTrack();
    this.setState(null);
  }

  private startTrack(
    meditation: Meditation,
    startSec: number,
    startedAt = this.account.getServerNow(),
  ): void {
    this.releaseTrack();
    const file = this.downloads.findFile(meditation.id);
    this.savedPositionSec = startSec;
    this.setPlayback({
      meditation,
      status: 'loading',
      positionSec: startSec,
      durationSec: meditation.durationSec,
      startedAt,
      isFromDownload: file !== undefined,
      isResumed: startSec > 0,
    });
    this.track = this.services.audioOutput.startTrack({
      audioPath: file?.uri ?? meditation.audioPath,
      startSec,
      // A title such as "Urge surfing" would tell anyone who sees the lock screen too much.
      lockScreenMetadata: {
        title: i18n.t('player.lockScreenTitle', { ns: 'meditations' }),
        artist: meditation.teacher,
      },
      onStateChange: (trackState) => this.handleTrackState(trackState),
      onFailure: () => this.handleFailure(),
    });
  }

  private handleTrackState({ status, positionSec, durationSec }: TrackState): void {
    if (!this.state) return;
    const playback = {
      ...this.state,
      status,
      positionSec,
      durationSec: durationSec || this.state.durationSec,
    };
    if (status === 'finished') return this.handleFinish(playback);
    this.setPlayback(playback);
    if (Math.abs(positionSec - this.savedPositionSec) >= RESUME_SAVE_INTERVAL_SEC)
      this.saveResumePoint();
  }

  private handleFinish(playback: Playback): void {
    const { clock, createId, crashReporter } = this.services;
    const { meditation, durationSec, startedAt } = playback;
    this.releaseTrack();
    this.setPlayback({ ...playback, positionSec: durationSec });
    const edit = buildCreateEdit('meditationSessions', createId(), {
      date: getToday(clock),
      meditationId: meditation.id,
      title: meditation.title,
      durationSec: meditation.durationSec,
      startedAt,
      completed: true,
    });
    this.account.saveEdits([edit]).catch(crashReporter.reportError);
    this.saveResumePoint();
  }

  private handleFailure(): void {
    this.releaseTrack();
    this.updatePlayback({ status: 'failed' });
  }

  private updatePlayback(changes: Partial<Playback>): void {
    if (this.state) this.setPlayback({ ...this.state, ...changes });
  }

  private setPlayback(playback: Playback): void {
    if (playback.status === 'loading')
      this.loadingTimer ??= setTimeout(() => this.handleFailure(), LOADING_TIMEOUT_MS);
    else this.clearLoadingTimer();
    this.setState(playback);
  }

  private saveResumePoint(): void {
    if (!this.state) return;
    const { meditation, positionSec, durationSec } = this.state;
    this.savedPositionSec = positionSec;
    this.resumePoints
      .savePoint({ meditationId: meditation.id, positionSec }, durationSec)
      .catch(this.services.crashReporter.reportError);
  }

  private releaseTrack(): void {
    this.clearLoadingTimer();
    this.track?.release();
    this.track = null;
  }

  private clearLoadingTimer(): void {
    clearTimeout(this.loadingTimer);
    this.loadingTimer = undefined;
  }
}
