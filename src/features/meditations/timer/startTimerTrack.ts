import { MAX_TIMER_MINUTES } from '@midpath/core';
import type { AudioOutput, Track, TrackOptions } from '@/services/meditations';
import { BELL_FILE_NAME } from '@content/meditations/tracks';

/**
 * Plays the last `durationSec` of an hour of silence that ends in a bell. The system's player keeps
 * the time, because a locked phone stops JavaScript's timers. Positions count from the timer's start.
 */
export function startTimerTrack(
  audioOutput: AudioOutput,
  durationSec: number,
  options: TrackOptions,
): Track {
  const offsetSec = MAX_TIMER_MINUTES * 60 - durationSec;
  const openingBell =
    options.startSec === 0
      ? audioOutput.startTrack({ audioPath: BELL_FILE_NAME, startSec: 0 })
      : null;
  const track = audioOutput.startTrack({
    ...options,
    startSec: offsetSec + options.startSec,
    hidesLockScreenPosition: true,
    onStateChange: ({ status, positionSec }) =>
      options.onStateChange?.({
        status,
        durationSec,
        positionSec: Math.max(0, Math.min(positionSec - offsetSec, durationSec)),
      }),
  });

  return {
    play: () => track.play(),
    seekTo: (positionSec) => track.seekTo(offsetSec + positionSec),
    pause() {
      openingBell?.pause();
      track.pause();
    },
    release() {
      openingBell?.release();
      track.release();
    },
  };
}
