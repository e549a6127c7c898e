import { MAX_SKILL_RATING } from '../card/schemas';
import type { Skill } from '../skills/schemas';
import { hasCorrection } from './parser/hasCorrection';
import { listMentions, type Mention, type Rating } from './parser/listMentions';
import { listPhrases } from './parser/listPhrases';
import { resolveAmbiguousWords } from './parser/resolveAmbiguousWords';
import { SkillIndex } from './parser/SkillIndex';
import { tokenizeUtterance } from './parser/tokenize';
import { FILLER_WORDS } from './parser/vocabulary';

export const MAX_UTTERANCE_LENGTH = 2000;

/** The scale's ratings for a skill that was not used end at "tried, couldn't use it". */
const MAX_UNUSED_RATING = 3;

/** `phrase` is the lower-case speech that named no single skill. */
export type VoiceParseError =
  | { type: 'utteranceTooLong' | 'otherDate' | 'correction' | 'missingSkill' }
  | { type: 'unknownSkill' | 'ambiguousSkill'; phrase: string }
  | { type: 'missingRating' | 'ratingOutOfRange' | 'ambiguousRating'; skillId: string };

export interface VoiceSkillRating {
  skillId: string;
  rating: number;
}

export interface VoiceParseResult {
  skillRatings: VoiceSkillRating[];
  parseErrors: VoiceParseError[];
}

function isOnScale({ value, scale }: Rating): boolean {
  const hasSkillScale = scale === null || scale === MAX_SKILL_RATING;
  return hasSkillScale && Number.isInteger(value) && value >= 0 && value <= MAX_SKILL_RATING;
}

/** `mentions` are all of one skill. */
function resolveRating(
  skillId: string,
  mentions: readonly Mention[],
): VoiceSkillRating | VoiceParseError {
  const ratings = mentions.flatMap((mention) => mention.ratings);
  const [firstRating] = ratings;
  if (!firstRating) return { type: 'missingRating', skillId };
  if (!ratings.every(isOnScale)) return { type: 'ratingOutOfRange', skillId };

  const rating = firstRating.value;
  const contradictsUse =
    rating > MAX_UNUSED_RATING && mentions.every(({ use }) => use === 'unused');
  const isConsistent = ratings.every(({ value, isCertain }) => isCertain && value === rating);
  return isConsistent && !contradictsUse
    ? { skillId, rating }
    : { type: 'ambiguousRating', skillId };
}

function resolveMentions(mentions: readonly Mention[]): VoiceParseResult {
  const skillRatings: VoiceSkillRating[] = [];
  const parseErrors: VoiceParseError[] = [];
  const mentionsBySkillId = new Map<string, Mention[]>();
  for (const mention of mentions.filter(({ use }) => use === 'used' || use === 'unused')) {
    const [skillId, otherSkillId] = mention.skillIds;
    if (otherSkillId !== undefined) {
      parseErrors.push({ type: 'ambiguousSkill', phrase: mention.text });
    } else if (skillId !== undefined) {
      if (!mentionsBySkillId.has(skillId)) mentionsBySkillId.set(skillId, []);
      mentionsBySkillId.get(skillId)?.push(mention);
    } else if (mention.ratings.length > 0 || /\bused\b/.test(mention.introduction)) {
      parseErrors.push({ type: 'unknownSkill', phrase: mention.text });
    }
  }

  for (const [skillId, skillMentions] of mentionsBySkillId) {
    const result = resolveRating(skillId, skillMentions);
    if ('type' in result) parseErrors.push(result);
    else skillRatings.push(result);
  }
  if (mentions.some(({ use, skillIds }) => use === 'otherDate' && skillIds.length > 0)) {
    parseErrors.push({ type: 'otherDate' });
  }
  const hasUnsavedRating = mentions.some(
    ({ use, ratings }) => use === 'unrelated' && ratings.length > 0,
  );
  if (parseErrors.length === 0 && (skillRatings.length === 0 || hasUnsavedRating)) {
    parseErrors.push({ type: 'missingSkill' });
  }
  return { skillRatings, parseErrors };
}

/**
 * Extracts skill ratings from natural speech, at most one per skill. Whatever has more than one
 * reading becomes an error instead of a rating. Archived skills are unknown.
 */
export function parseVoiceCheckIn(utterance: string, skills: Skill[]): VoiceParseResult {
  if (utterance.length > MAX_UTTERANCE_LENGTH) {
    return { skillRatings: [], parseErrors: [{ type: 'utteranceTooLong' }] };
  }
  const tokens = tokenizeUtterance(
    utterance,
    new SkillIndex(skills.filter(({ archived }) => !archived)),
  );
  if (hasCorrection(tokens)) return { skillRatings: [], parseErrors: [{ type: 'correction' }] };

  const contentTokens = tokens.filter(
    ({ type, text }) => type !== 'word' || !FILLER_WORDS.has(text),
  );
  return resolveMentions(listMentions(listPhrases(resolveAmbiguousWords(contentTokens))));
}
