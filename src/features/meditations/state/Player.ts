import { isTimer, type Meditation } from '@midpath/core';
import { i18n } from '@/i18n';
import type { Services } from '@/services';
import type { Track, TrackOptions, TrackState, TrackStatus } from '@/services/meditations';
import { ObservableState, type Account } from '@/sync';
import { startTimerTrack } from '../timer/startTimerTrack';
import type { Downloads } from './Downloads';
import { ResumePoints } from './ResumePoints';
import { SessionLog } from './SessionLog';

/** iOS reports no error when a stream stalls. */
const LOADING_TIMEOUT_MS = 30_000;
const SAVE_INTERVAL_SEC = 10;

export interface Playback {
  meditation: Meditation;
  status: TrackStatus | 'failed';
  positionSec: number;
  durationSec: number;
  isFromDownload: boolean;
  /** True from a start at a saved position until the first seek. */
  isResumed: boolean;
}

type PlayerServices = Pick<Services, 'audioOutput' | 'clock' | 'crashReporter' | 'createId'>;

/** Plays one meditation at a time for one account, remembers its position, and logs its session. */
export class Player extends ObservableState<Playback | null> {
  private readonly resumePoints: ResumePoints;
  private readonly sessionLog: SessionLog;
  private track: Track | null = null;
  private loadingTimer: ReturnType<typeof setTimeout> | undefined;
  private savedPositionSec = 0;
  private requestedMeditation: Meditation | null = null;

  constructor(
    private readonly services: PlayerServices,
    account: Account,
    private readonly downloads: Downloads,
  ) {
    super(null);
    this.resumePoints = new ResumePoints(account.storage.local);
    this.sessionLog = new SessionLog(services, account);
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
    if (this.state?.meditation.id === meditation.id && !isTimer(meditation)) return this.play();
    this.commitProgress();
    this.startSession(meditation, positionSec ?? 0);
  }

  /** Resumes, retries after a failure, or starts a new session after the end. */
  play(): void {
    if (!this.state) return;
    const { meditation, status, positionSec } = this.state;
    if (status === 'finished') this.startSession(meditation, 0);
    if (status === 'failed') this.startTrack(meditation, positionSec);
    if (status === 'paused') {
      this.updatePlayback({ status: 'loading' });
      this.track?.play();
    }
  }

  pause(): void {
    if (!this.track) return;
    this.track.pause();
    this.updatePlayback({ status: 'paused' });
    this.commitProgress();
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

  /** Brings the history up to date. */
  commitProgress(): void {
    this.saveProgress();
    void this.sessionLog.commitSessions();
  }

  /** Stops, and keeps the position for the next start. */
  closePlayback(): void {
    this.commitProgress();
    this.discardPlayback();
  }

  closeFinishedPlayback(): void {
    if (this.state?.status === 'finished') this.setState(null);
  }

  /** Stops without writing to the account's storage, which may have been deleted. */
  discardPlayback(): void {
    this.requestedMeditation = null;
    this.releaseTrack();
    this.setState(null);
  }

  private startSession(meditation: Meditation, startSec: number): void {
    this.sessionLog.startSession(meditation);
    this.startTrack(meditation, startSec);
  }

  private startTrack(meditation: Meditation, startSec: number): void {
    const { audioOutput } = this.services;
    const { id, teacher, durationSec } = meditation;
    this.releaseTrack();
    const file = this.downloads.findFile(id);
    this.savedPositionSec = startSec;
    this.setPlayback({
      meditation,
      status: 'loading',
      positionSec: startSec,
      durationSec,
      isFromDownload: file !== undefined,
      isResumed: startSec > 0,
    });
    const options: TrackOptions = {
      audioPath: file?.uri ?? meditation.audioPath,
      startSec,
      // A title such as "Urge surfing" would tell anyone who sees the lock screen too much.
      lockScreenMetadata: { title: i18n.t('meditations:player.lockScreenTitle'), artist: teacher },
      onStateChange: (trackState) => this.handleTrackState(trackState),
      onFailure: () => this.handleFailure(),
    };
    this.track = isTimer(meditation)
      ? startTimerTrack(audioOutput, durationSec, options)
      : audioOutput.startTrack(options);
  }

  private handleTrackState({ status, ...trackState }: TrackState): void {
    if (!this.state) return;
    const durationSec = trackState.durationSec || this.state.durationSec;
    const positionSec = status === 'finished' ? durationSec : trackState.positionSec;
    const hasStopped =
      status !== this.state.status && (status === 'paused' || status === 'finished');
    if (status === 'finished') this.releaseTrack();
    this.sessionLog.recordState({ status, positionSec, durationSec });
    this.updatePlayback({ status, positionSec, durationSec });

    if (hasStopped) this.commitProgress();
    else if (Math.abs(positionSec - this.savedPositionSec) >= SAVE_INTERVAL_SEC)
      this.saveProgress();
  }

  private handleFailure(): void {
    this.releaseTrack();
    this.updatePlayback({ status: 'failed' });
    this.commitProgress();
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

  private saveProgress(): void {
    if (!this.state) return;
    const { meditation, positionSec, durationSec } = this.state;
    this.savedPositionSec = positionSec;
    this.sessionLog.saveDraft();
    if (isTimer(meditation)) return;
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
