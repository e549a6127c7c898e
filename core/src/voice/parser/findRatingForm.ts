import { getPhrase, type Phrase } from './listPhrases';
import {
  ALONE_PATTERN,
  ARTICLE_PATTERN,
  ASSIGNED_PATTERN,
  CIRCUMSTANCE_PATTERN,
  DESCRIBED_PATTERN,
  DOUBT_PATTERN,
  ENDING_PATTERN,
  LINK_PATTERN,
  RATING_NOUN_PATTERN,
  REMARK_PATTERN,
} from './ratingPatterns';
import { PUNCTUATION } from './splitWords';
import type { NumberToken } from './tokenize';
import { MEASURED_THING_PATTERN, PAST_USE_VERB } from './vocabulary';

/** The only ways in which a sentence makes a number a rating. */
export type RatingForm =
  | 'afterSkill' // "STOP was a 5"
  | 'beforeSkill' // "a 5 for STOP"
  | 'betweenSkills' // "Observe 5 for STOP"
  | 'alone' // "I used STOP at work, 5"
  | 'described' // "I used STOP and it was a 5"
  | 'assigned'; // "I used STOP and I'd give it a 5"

const REPORTED_USE_PATTERN = new RegExp(`\\b${PAST_USE_VERB}$`);

/** False for a count or a time: "5 minutes", "2 in the morning". `isMarked` means "a 5" or "5 out of 7". */
function endsLikeRating(next: Phrase, isMarked: boolean): boolean {
  if (next.words === '' || ENDING_PATTERN.test(next.words)) return true;
  return (
    isMarked && CIRCUMSTANCE_PATTERN.test(next.words) && !MEASURED_THING_PATTERN.test(next.words)
  );
}

/** True for the first number of "5 or 6" and "5 6". */
export function startsRange(phrases: readonly Phrase[], index: number): boolean {
  const next = getPhrase(phrases, index + 1);
  return next.head.type === 'number' && /^(?:(?:or|to|on|in)(?: an?)?)?$/.test(next.words);
}

/** Returns the top of a scale that stands apart from the rating: "out of 10", "on a scale of 1 to 10". */
export function findStatedScale(phrases: readonly Phrase[]): number | null {
  const [scale] = phrases.flatMap(({ words, head }, index) => {
    const endsRange = words === 'to' && getPhrase(phrases, index - 1).words.includes('scale');
    return head.type === 'number' && (endsRange || words === 'out of') ? head.value : [];
  });
  return scale ?? null;
}

/** "5 on STOP" can be minutes, so only a marked number takes "to" or "on". */
function precedesRecipient(next: Phrase, isMarked: boolean): boolean {
  const [, preposition] = /^(for|to|on)(?: the| my| using)?$/.exec(next.words) ?? [];
  return (
    next.head.type === 'skill' && (isMarked ? preposition !== undefined : preposition === 'for')
  );
}

function isLinkedToSkill(skill: Phrase, lead: string): boolean {
  if (lead === 'to ') return /\bset$/.test(skill.words);
  if (lead === 'at ') return /\b(?:rated?|scored?|put)$/.test(skill.words);
  const [link, copula] = LINK_PATTERN.exec(lead) ?? [];
  // In "my urge when I used STOP was a 5", the verb's subject is not the skill.
  const hasOtherSubject =
    REPORTED_USE_PATTERN.test(skill.words) || MEASURED_THING_PATTERN.test(skill.words);
  return link !== undefined && !(copula && hasOtherSubject);
}

function findReferringForm(lead: string): RatingForm | null {
  if (DOUBT_PATTERN.test(lead)) return null;
  if (DESCRIBED_PATTERN.test(lead)) return 'described';
  return ASSIGNED_PATTERN.test(lead) || RATING_NOUN_PATTERN.test(lead) ? 'assigned' : null;
}

/** An unmarked number stands alone after a pause or "so", unless it counts a skill: "TIPP, 2 body scans". */
function canStandAlone(phrases: readonly Phrase[], index: number): boolean {
  const { text } = getPhrase(phrases, index - 1).head;
  const next = getPhrase(phrases, index + 1);
  const isNextSkillRated = phrases
    .slice(index + 2, index + 4)
    .some(({ head }) => head.type === 'number');
  const isCount = next.words === '' && next.head.type === 'skill' && !isNextSkillRated;
  return [PUNCTUATION, 'so', ''].includes(text) && !isCount;
}

/** Returns null for any other number, such as a time, a count or an age. */
export function findRatingForm(
  phrases: readonly Phrase[],
  index: number,
  number: NumberToken,
): RatingForm | null {
  const previous = getPhrase(phrases, index - 1);
  const next = getPhrase(phrases, index + 1);
  const { words } = getPhrase(phrases, index);
  const hasArticle = ARTICLE_PATTERN.test(`${words} `);
  // "A good one" is a pronoun.
  if (number.text === 'one' && hasArticle && !/\ba$/.test(words)) return null;

  // "Out of 7" marks a rating as an article does.
  const lead = `${words} ${number.scale !== null && !hasArticle ? 'a ' : ''}`.trimStart();
  const referringForm = findReferringForm(lead);
  const isMarked = hasArticle || number.scale !== null || referringForm !== null;
  const isAfterSkill = previous.head.type === 'skill' && isLinkedToSkill(previous, lead);

  if (precedesRecipient(next, isMarked)) {
    if (isAfterSkill) return 'betweenSkills';
    return ALONE_PATTERN.test(lead) || referringForm ? 'beforeSkill' : null;
  }
  if (!endsLikeRating(next, isMarked) && !startsRange(phrases, index)) return null;
  if (isAfterSkill) return 'afterSkill';
  if (referringForm) return referringForm;
  if (REMARK_PATTERN.test(lead)) return 'alone';
  const isAlone = previous.head.type === 'separator' && ALONE_PATTERN.test(lead);
  return isAlone && (isMarked || canStandAlone(phrases, index)) ? 'alone' : null;
}
