export {
  applyCatalogueChanges,
  DEFAULT_MEDITATION_THEME,
  isBuiltInPractice,
  isRecording,
  isTimer,
  MAX_TIMER_MINUTES,
  MEDITATION_THEMES,
  MEDITATIONS_COLLECTION,
  TIMER_MEDITATION_ID,
  type BuiltInPractice,
  type Meditation,
  type MeditationCaption,
  type MeditationTheme,
  type Recording,
  type RecordingDocument,
} from './catalogue';
export {
  getListenedSec,
  listMeditationSessions,
  MIN_PARTIAL_SESSION_SEC,
  summarizeMeditationSessions,
  type MeditationSummary,
} from './history';
export {
  findCaption,
  formatPlaybackTime,
  isNearEnd,
  measureListenedSec,
  roundToMinutes,
  updateResumePoints,
  type PositionSample,
  type ResumePoint,
} from './playback';
export {
  MAX_MEDITATION_TITLE_LENGTH,
  meditationReferenceSchema,
  meditationSessionSchema,
  type MeditationSession,
} from './schemas';
export {
  buildMeditationIndex,
  countMeditationsByTeacher,
  EMPTY_MEDITATION_FILTER,
  MEDITATION_LENGTHS,
  searchMeditations,
  type MeditationFilter,
  type MeditationIndexEntry,
  type MeditationLength,
  type TeacherCount,
} from './search';
