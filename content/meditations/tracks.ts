/** The files in assets/audio, by duration in seconds. `npm run generate:audio` writes them. */
export const TRACK_FILE_NAMES = {
  120: 'bells-2-minutes.mp3',
  300: 'bells-5-minutes.mp3',
  600: 'bells-10-minutes.mp3',
} as const;

export const BELL_FILE_NAME = 'bell.mp3';
/** `MAX_TIMER_MINUTES` of silence, then the bell. */
export const TIMER_FILE_NAME = 'timer.m4a';
