import type { AudioOutput, Track, TrackOptions, TrackState } from '@/services/meditations';

/** A track whose position moves only through `seekTo` and `reportState`. */
class FakeTrack implements Track {
  state: TrackState;
  isReleased = false;

  constructor(readonly options: TrackOptions) {
    this.state = { status: 'loading', positionSec: options.startSec, durationSec: 0 };
  }

  reportState(changes: Partial<TrackState>): void {
    this.state = { ...this.state, ...changes };
    if (!this.isReleased) this.options.onStateChange?.(this.state);
  }

  play(): void {
    this.reportState({ status: 'playing' });
  }

  pause(): void {
    this.reportState({ status: 'paused' });
  }

  seekTo(positionSec: number): void {
    this.reportState({ positionSec });
  }

  release(): void {
    this.isReleased = true;
  }
}

export class FakeAudioOutput implements AudioOutput {
  lastTrack: FakeTrack | undefined;

  startTrack(options: TrackOptions): Track {
    const track = new FakeTrack(options);
    this.lastTrack = track;
    void Promise.resolve().then(() => track.play());
    return track;
  }
}
