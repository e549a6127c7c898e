import { definePattern, matchAny, RATING_VERB } from './vocabulary';

// The patterns of the words before a number. Each word is followed by a space.

const ADJECTIVE = matchAny('solid, strong, good, definite');
const ARTICLE = `(?:${matchAny('only, just, about, around, roughly, worth')} )?an? (?:${ADJECTIVE} )?`;
const OPTIONAL_ARTICLE = `(?:${ARTICLE})?`;
const OPTIONAL_QUANTIFIER = '(?:(?:both|all|each) )?';
const COPULA = matchAny(
  'was, is, were, are, gets?, got, deserves?, scores, scored, equals, felt, has been',
);
const REFERENT = matchAny(
  'it, that, this, which, they, them, (?:that|this) one, (?:the|that|this) skill',
);
const AUXILIARY = matchAny(`would, will, am, can, could, should, do, have, going, gonna,
  want, wanna, to, just, only, think, guess, suppose, now`);

/** "a", "a solid" */
export const ARTICLE_PATTERN = new RegExp(`\\b${ARTICLE}$`);

/** After a skill: "", "was a", "today gets a", "down as a". It captures the copula. */
export const LINK_PATTERN = new RegExp(
  `^(?:skills? )?(?:(?:today|tonight|this \\w+) )?${OPTIONAL_QUANTIFIER}` +
    `(?:(${COPULA}) |helped |worked |down |at (?=a))?${OPTIONAL_QUANTIFIER}(?:as )?${OPTIONAL_ARTICLE}$`,
);

/** After a separator: "", "a", "both" */
export const ALONE_PATTERN = new RegExp(`^${OPTIONAL_QUANTIFIER}${OPTIONAL_ARTICLE}$`);

/** "it helped a lot", "at work". Dictation may put no comma after these. */
export const REMARK_PATTERN = new RegExp(
  `\\b${matchAny(`(?:it|that) (?:helped|worked|didnt help|didnt work)(?: me)?(?: a lot| a bit| much| at all)?,
    at (?:work|home|school), twice`)} (?:an? )?$`,
);

/** "it was a", "that's a". "It was 2" can be the time, and "got a 6" a grade. */
export const DESCRIBED_PATTERN = new RegExp(
  `(?:(?:^(?!got )|\\b${REFERENT} )${OPTIONAL_QUANTIFIER}${COPULA}|\\b(?:its|thats|that would be|thatd be)) ` +
    `${OPTIONAL_QUANTIFIER}${ARTICLE}$`,
);

const SPEAKER = `(?:^|\\b(?:i|id|ill|im|ive|lets|you) )(?:${AUXILIARY} ){0,4}`;
const RATED_OBJECT = `(?:${REFERENT}|myself) ${OPTIONAL_QUANTIFIER}(?:down )?(?:as |at )?${OPTIONAL_ARTICLE}`;

/** "I'd say", "I would give it a", "put down a" */
export const ASSIGNED_PATTERN = new RegExp(
  `${SPEAKER}(?:(?:say|rate|give|go with) |(?:${RATING_VERB}|think|thinking) (?:${RATED_OBJECT}|(?:down )?${ARTICLE}))$`,
);

/** "with a rating of", "my score is" */
export const RATING_NOUN_PATTERN =
  /(?:^|\b(?:my|the|a|at|skill) )(?:rating|rated|score|level) (?:is |was |of )?(?:an? )?$/;

/** "I don't think it was a" */
export const DOUBT_PATTERN = definePattern(`dont, wouldnt, cant, not, never, doubt, wish, hope,
  hoped, hoping, if, whether, thought, said, says, thinks`);

// The patterns of the words after a number.

/** These can follow any rating. */
export const ENDING_PATTERN = new RegExp(
  `^${matchAny(`today, each, thank you, for (?:me|today|that|it|sure), (?:to|on) (?:my|the|todays) (?:diary|card),
    i, id, im, it, its, that, thats, which, since, though, this time`)}\\b`,
);

/** These can also follow a time or a count: "7 this morning", "3 in a row". */
export const CIRCUMSTANCE_PATTERN = new RegExp(
  `^${matchAny(`at, with, on, during, after, before, this, as, considering, earlier, tonight,
    in(?! the (?:morning|afternoon|evening))`)}\\b`,
);
