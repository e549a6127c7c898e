export type * from './callables';
export { hasCrisisWords, hasSelfHarmWords } from './hasCrisisWords';
export {
  formatVoiceLinkCode,
  normalizeVoiceLinkCode,
  VOICE_LINK_CODE_ALPHABET,
  VOICE_LINK_CODE_LENGTH,
  VOICE_LINK_CODE_LIFETIME_MS,
} from './linkCode';
export {
  MAX_VOICE_CHECK_IN_COUNT,
  mergeVoiceCheckIn,
  type VoiceMergeInput,
  type VoiceMergeResult,
} from './mergeVoiceCheckIn';
export { SPOKEN_NAMES } from './parser/spokenNames';
export {
  MAX_UTTERANCE_LENGTH,
  parseVoiceCheckIn,
  type VoiceParseError,
  type VoiceParseResult,
  type VoiceSkillRating,
} from './parseVoiceCheckIn';
export { VOICE_ASSISTANTS, type VoiceAssistant, type VoiceLink } from './schemas';
