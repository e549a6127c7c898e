import { BELL_FILE_NAME, TIMER_FILE_NAME, TRACK_FILE_NAMES } from '@content/meditations/tracks';
import bellTrack from '../../../assets/audio/bell.mp3';
import tenMinuteTrack from '../../../assets/audio/bells-10-minutes.mp3';
import twoMinuteTrack from '../../../assets/audio/bells-2-minutes.mp3';
import fiveMinuteTrack from '../../../assets/audio/bells-5-minutes.mp3';
import timerTrack from '../../../assets/audio/timer.m4a';

/** Asset ids, by file name. */
export const BUNDLED_TRACKS: Record<string, number> = {
  [TRACK_FILE_NAMES[120]]: twoMinuteTrack,
  [TRACK_FILE_NAMES[300]]: fiveMinuteTrack,
  [TRACK_FILE_NAMES[600]]: tenMinuteTrack,
  [BELL_FILE_NAME]: bellTrack,
  [TIMER_FILE_NAME]: timerTrack,
};
