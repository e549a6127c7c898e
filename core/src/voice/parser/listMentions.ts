import { classifyUses, type SkillUse } from './classifyUses';
import { findClauseTopic, type ClauseTopic } from './findClauseTopic';
import { findRatingForm, findStatedScale, startsRange, type RatingForm } from './findRatingForm';
import { findUnknownName } from './findUnknownName';
import { getPhrase, type Phrase } from './listPhrases';
import type { NumberToken } from './tokenize';
import { definePattern, MEASURED_THING_PATTERN, USE_VERB } from './vocabulary';

export interface Rating extends NumberToken {
  /** False if the number is part of a range, or could belong to another skill. */
  isCertain: boolean;
}

/** A skill, or a name that is no skill's if `skillIds` is empty, with every rating said of it. */
export interface Mention {
  text: string;
  skillIds: string[];
  use: SkillUse;
  /** The words that lead up to the name. */
  introduction: string;
  ratings: Rating[];
}

interface Context {
  mentions: Mention[];
  /** The mentions since the last rating. */
  unratedMentions: Mention[];
  ratingsForNextSkill: Rating[];
  /** True once a mood, an urge or the like was named. */
  hasMeasuredThing: boolean;
  /** True if something that a number could describe was named since the last mention. */
  hasOtherReferent: boolean;
  /** The latest topic since the last mention. */
  topic: ClauseTopic;
  /** True once a number was no rating. */
  hasQuantity: boolean;
  statedScale: number | null;
}

const USE_VERB_PATTERN = definePattern(USE_VERB);
/** A later number can be about these: "a few times, maybe 3". */
const OTHER_REFERENT_PATTERN = definePattern(
  'few, several, many, couple, drinks, beers, goal, aiming, hoping, my day, the time',
);

function addMention(context: Context, mention: Omit<Mention, 'ratings'>): void {
  const newMention = { ...mention, ratings: context.ratingsForNextSkill.splice(0) };
  context.mentions.push(newMention);
  if (newMention.ratings.length > 0) context.unratedMentions = [];
  else if (mention.skillIds.length > 0) context.unratedMentions.push(newMention);
  context.hasOtherReferent = false;
  context.topic = 'skill';
}

/** True if a number that stands apart from the last skill may be about something else. */
function hasCompetingReading(context: Context, form: RatingForm, { words }: Phrase): boolean {
  // In "my urge was a 5, so I used TIPP, and now it's a 2", "it" is the urge.
  const isUpdate = form === 'described' || /\b(?:now|afterwards?)\b/.test(words);
  const namesSkill = /\b(?:skill|myself)\b/.test(words);
  return !namesSkill && (context.hasOtherReferent || (context.hasMeasuredThing && isUpdate));
}

function rateLastMention(context: Context, form: RatingForm, phrase: Phrase, rating: Rating): void {
  const { mentions, unratedMentions } = context;
  const mention = mentions[mentions.length - 1];
  if (!mention || (form !== 'afterSkill' && hasCompetingReading(context, form, phrase))) return;

  if (/\b(?:both|all|each)(?: \w+){0,2}$/.test(phrase.words) && unratedMentions.length > 1) {
    unratedMentions.forEach(({ ratings }) => ratings.push(rating));
  } else {
    // In "I used Observe and Describe, 5", the rating may be for either or for both.
    const endsList = unratedMentions.length > 1 && !USE_VERB_PATTERN.test(mention.introduction);
    mention.ratings.push(
      form !== 'afterSkill' && endsList ? { ...rating, isCertain: false } : rating,
    );
  }
  context.unratedMentions = [];
}

/** After another topic, only a conclusion is about the skill: "so a 7", "that's a 7", "7 out of 7". */
function isConclusion(phrases: readonly Phrase[], index: number, number: NumberToken): boolean {
  return (
    number.scale !== null ||
    getPhrase(phrases, index - 1).head.text === 'so' ||
    /\b(?:thats|skill)\b/.test(getPhrase(phrases, index).words)
  );
}

function addNumber(
  context: Context,
  phrases: readonly Phrase[],
  index: number,
  number: NumberToken,
): void {
  let form = findRatingForm(phrases, index, number);
  // "For Observe 5 for STOP 3" puts each rating after its skill, and "5 for Observe 3 for STOP" before it.
  if (form === 'betweenSkills')
    form = context.unratedMentions.length > 0 ? 'afterSkill' : 'beforeSkill';
  // "5, Wise Mind"
  if (form === 'alone' && index === 0 && getPhrase(phrases, 2).words === '') form = 'beforeSkill';
  // "I used Wise Mind and slept, 7"
  const followsOtherTopic = context.topic === 'other' && (form === 'alone' || form === 'described');
  if (followsOtherTopic && !isConclusion(phrases, index, number)) form = null;

  const phrase = getPhrase(phrases, index);
  const rating = {
    ...number,
    scale: number.scale ?? context.statedScale,
    isCertain: !startsRange(phrases, index),
  };
  if (form === null) context.hasQuantity = true;
  else if (form !== 'beforeSkill') rateLastMention(context, form, phrase, rating);
  // In "10 minutes for TIPP and 5 for STOP", the 5 repeats the unit.
  else if (phrase.words !== '' || !context.hasQuantity) context.ratingsForNextSkill.push(rating);
}

/** Gives each rating to the skill that it is said of, in one pass over `phrases`. */
export function listMentions(phrases: readonly Phrase[]): Mention[] {
  const context: Context = {
    mentions: [],
    unratedMentions: [],
    ratingsForNextSkill: [],
    hasMeasuredThing: false,
    hasOtherReferent: false,
    topic: 'skill',
    hasQuantity: false,
    statedScale: findStatedScale(phrases),
  };
  classifyUses(phrases).forEach((use, index) => {
    const { words, head } = getPhrase(phrases, index);
    const namesMeasuredThing = MEASURED_THING_PATTERN.test(words);
    context.hasMeasuredThing ||= namesMeasuredThing;
    context.hasOtherReferent ||= namesMeasuredThing || OTHER_REFERENT_PATTERN.test(words);
    context.topic = findClauseTopic(phrases, index) ?? context.topic;

    const unknownName = findUnknownName(phrases, index);
    if (head.type === 'skill') {
      addMention(context, { text: head.text, skillIds: head.skillIds, use, introduction: words });
    } else if (unknownName !== null) {
      addMention(context, { text: unknownName, skillIds: [], use, introduction: words });
      if (head.type === 'number')
        rateLastMention(context, 'afterSkill', { words, head }, { ...head, isCertain: true });
    } else if (head.type === 'number' && use !== 'otherDate') {
      addNumber(context, phrases, index, head);
    }
  });
  return context.mentions;
}
