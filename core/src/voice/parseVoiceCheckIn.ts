import { MAX_SKILL_RATING } from '../card/schemas';
import type { Skill } from '../skills/schemas';
import { listClauses, type Rating } from './parser/listClauses';
import { pairRatings, type Mention } from './parser/pairRatings';
import { resolveAmbiguousWords } from './parser/resolveAmbiguousWords';
import { SkillIndex } from './parser/SkillIndex';
import { tokenizeUtterance } from './parser/tokenize';
import { OTHER_DATE_PATTERN } from './parser/vocabulary';

export const MAX_UTTERANCE_LENGTH = 2000;

/** `phrase` is the lower-case speech that named no single skill. */
export type VoiceParseError =
  | { type: 'utteranceTooLong' | 'otherDate' | 'missingSkill' }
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
  return scale === MAX_SKILL_RATING && Number.isInteger(value) && value >= 0 && value <= scale;
}

function resolveRating(
  skillId: string,
  ratings: readonly Rating[],
): VoiceSkillRating | VoiceParseError {
  const [firstRating] = ratings;
  if (!firstRating) return { type: 'missingRating', skillId };
  if (!ratings.every(isOnScale)) return { type: 'ratingOutOfRange', skillId };
  const isUnambiguous = ratings.every(
    ({ value, isExact }) => isExact && value === firstRating.value,
  );
  return isUnambiguous
    ? { skillId, rating: firstRating.value }
    : { type: 'ambiguousRating', skillId };
}

/**
 * Extracts skill ratings from natural speech, at most one per skill. Whatever has more than one
 * reading becomes an error instead of a rating. Archived skills are unknown.
 */
export function parseVoiceCheckIn(utterance: string, skills: Skill[]): VoiceParseResult {
  if (utterance.length > MAX_UTTERANCE_LENGTH) {
    return { skillRatings: [], parseErrors: [{ type: 'utteranceTooLong' }] };
  }
  const skillIndex = new SkillIndex(skills.filter(({ archived }) => !archived));
  const tokens = resolveAmbiguousWords(tokenizeUtterance(utterance, skillIndex));

  const otherWords = tokens.filter(({ type }) => type === 'unknown').map(({ text }) => text);
  if (OTHER_DATE_PATTERN.test(otherWords.join(' '))) {
    return { skillRatings: [], parseErrors: [{ type: 'otherDate' }] };
  }
  return resolveMentions(pairRatings(listClauses(tokens)));
}

function resolveMentions(mentions: readonly Mention[]): VoiceParseResult {
  const skillRatings: VoiceSkillRating[] = [];
  const parseErrors: VoiceParseError[] = [];
  const ratingsBySkillId = new Map<string, Rating[]>();
  for (const { subject, ratings } of mentions) {
    const [skillId, otherSkillId] = subject?.skillIds ?? [];
    if (!subject) {
      parseErrors.push({ type: 'missingSkill' });
    } else if (otherSkillId !== undefined) {
      parseErrors.push({ type: 'ambiguousSkill', phrase: subject.text });
    } else if (skillId !== undefined) {
      ratingsBySkillId.set(skillId, [...(ratingsBySkillId.get(skillId) ?? []), ...ratings]);
    } else if (subject.needsRating || ratings.length > 0) {
      parseErrors.push({ type: 'unknownSkill', phrase: subject.text });
    }
  }

  for (const [skillId, ratings] of ratingsBySkillId) {
    const result = resolveRating(skillId, ratings);
    if ('type' in result) parseErrors.push(result);
    else skillRatings.push(result);
  }
  if (skillRatings.length + parseErrors.length === 0) parseErrors.push({ type: 'missingSkill' });
  return { skillRatings, parseErrors };
}
