import { TRACK_FILE_NAMES } from '@content/meditations/tracks';
import tenMinuteTrack from '../../../assets/audio/bells-10-minutes.mp3';
import twoMinuteTrack from '../../../assets/audio/bells-2-minutes.mp3';
import fiveMinuteTrack from '../../../assets/audio/bells-5-minutes.mp3';

/** Asset ids, by file name. */
export const BUNDLED_TRACKS: Record<string, number> = {
  [TRACK_FILE_NAMES[120]]: twoMinuteTrack,
  [TRACK_FILE_NAMES[300]]: fiveMinuteTrack,
  [TRACK_FILE_NAMES[600]]: tenMinuteTrack,
};
