import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';
import { BUNDLED_TRACKS } from './bundledTracks';
import type { Track, TrackOptions, TrackStatus } from './MeditationServices';

function getTrackStatus(
  { didJustFinish, isBuffering, playing }: AudioStatus,
  shouldPlay: boolean,
): TrackStatus {
  if (didJustFinish) return 'finished';
  // During buffering, `playing` is always false on iOS, and ignores a pause on Android.
  if (isBuffering) return shouldPlay ? 'loading' : 'paused';
  return playing ? 'playing' : 'paused';
}

/** One expo-audio player, which keeps playing in the background and has lock-screen controls. */
export class PhoneTrack implements Track {
  private readonly player: AudioPlayer;
  private readonly subscription: { remove(): void };
  private phase: 'loading' | 'preparing' | 'ready' | 'released' = 'loading';
  private shouldPlay = true;
  private requestedPositionSec: number;
  private pendingSeekCount = 0;
  private lastStatus: TrackStatus | undefined;

  constructor(private readonly options: TrackOptions) {
    this.requestedPositionSec = options.startSec;
    this.player = createAudioPlayer(
      BUNDLED_TRACKS[options.audioPath] ?? { uri: options.audioPath },
    );
    this.subscription = this.player.addListener('playbackStatusUpdate', (status) =>
      this.handleStatus(status),
    );
  }

  play(): void {
    this.shouldPlay = true;
    if (this.phase !== 'ready') return;
    try {
      this.player.play();
    } catch {
      // iOS refuses to activate the audio session during a call.
      this.reportFailure();
    }
  }

  pause(): void {
    this.shouldPlay = false;
    this.player.pause();
  }

  seekTo(positionSec: number): void {
    this.requestedPositionSec = positionSec;
    if (this.phase !== 'loading') this.applySeek().catch(() => this.reportFailure());
  }

  release(): void {
    this.phase = 'released';
    this.subscription.remove();
    this.player.pause();
    this.player.clearLockScreenControls();
    // `remove` only unregisters the player from the module; `release` frees it.
    this.player.remove();
    this.player.release();
  }

  private handleStatus(status: AudioStatus): void {
    if (status.error) {
      this.reportFailure();
    } else if (this.phase === 'loading' && status.isLoaded) {
      this.preparePlayback().catch(() => this.reportFailure());
    } else if (this.phase === 'ready') {
      // The lock screen plays and pauses without calling this class.
      if (!status.isBuffering) this.shouldPlay = status.playing;
      const trackStatus = getTrackStatus(status, this.shouldPlay);
      if (trackStatus === 'playing' && this.lastStatus !== 'playing') this.requestAudioFocus();
      this.lastStatus = trackStatus;
      this.options.onStateChange?.({
        status: trackStatus,
        // A status sent during a seek can still hold the previous position.
        positionSec: this.pendingSeekCount > 0 ? this.requestedPositionSec : status.currentTime,
        durationSec: status.duration,
      });
    }
  }

  /**
   * On Android, expo-audio abandons audio focus at each seek, stall and pause, and only `play()`
   * requests it. Without focus, the sound would continue through a call.
   */
  private requestAudioFocus(): void {
    // The status can be older than a pause, which `play()` would undo.
    if (Platform.OS === 'android' && this.player.playing) this.player.play();
  }

  private async preparePlayback(): Promise<void> {
    this.phase = 'preparing';
    await Promise.all([
      setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      }),
      this.requestedPositionSec > 0 && this.applySeek(),
    ]);
    if (this.phase !== 'preparing') return;
    this.showLockScreenControls();
    this.phase = 'ready';
    if (this.shouldPlay) this.play();
  }

  /** Without lock-screen controls, Android stops background audio after about three minutes. */
  private showLockScreenControls(): void {
    const { lockScreenMetadata, hidesLockScreenPosition } = this.options;
    if (!lockScreenMetadata) return;
    const controls = hidesLockScreenPosition
      ? { isLiveStream: true }
      : { showSeekBackward: true, showSeekForward: true };
    this.player.setActiveForLockScreen(true, lockScreenMetadata, controls);
  }

  private async applySeek(): Promise<void> {
    this.pendingSeekCount += 1;
    // iOS's default tolerances are unbounded.
    await this.player.seekTo(this.requestedPositionSec, 0, 0);
    this.pendingSeekCount -= 1;
  }

  private reportFailure(): void {
    if (this.phase !== 'released') this.options.onFailure?.();
  }
}
