// Words are lower case, without apostrophes. A pattern matches words that one space separates.

function splitList(words: string): string[] {
  return words.trim().split(/\s*,\s*/);
}

export function defineWords(words: string): ReadonlySet<string> {
  return new Set(splitList(words));
}

/** Returns the source of a pattern that matches any of the comma-separated `alternatives`. */
export function matchAny(alternatives: string): string {
  return `(?:${splitList(alternatives).join('|')})`;
}

/** Returns a pattern that finds any of the comma-separated `alternatives` as whole words. */
export function definePattern(alternatives: string): RegExp {
  return new RegExp(`\\b${matchAny(alternatives)}\\b`);
}

export const NUMBER_WORDS: ReadonlyMap<string, number> = new Map([
  ...splitList(`zero, one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve,
    thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen`).map(
    (word, index) => [word, index] as const,
  ),
  ...splitList('twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety, hundred').map(
    (word, index) => [word, 20 + 10 * index] as const,
  ),
  ...splitList('zeros, ones, twos, threes, fours, fives, sixes, sevens').map(
    (word, index) => [word, index] as const,
  ),
  ['nought', 0],
  ['thousand', 1000],
  ['million', 1_000_000],
]);

/** These end a clause, as punctuation does. */
export const CONJUNCTIONS = defineWords(
  'and, then, but, plus, so, still, yet, because, although, when, while',
);

/** These change no meaning, and are removed before the grammar applies. */
export const FILLER_WORDS = defineWords(`um, umm, uh, er, erm, hmm, oh, ok, okay, well, yeah, yes,
  yay, like, probably, maybe, perhaps, definitely, honestly, really, actually, easily, also, finally,
  even, quite, very, pretty, overall, basically, again, too, thanks, hey, hi, hello, siri, alexa`);

/** Dropped from inside a skill's name. */
export const DETERMINERS = defineWords('a, an, the, my, your, some');

export const PAST_USE_VERB = matchAny('used, did, done, tried, practi[cs]ed, managed, applied');

export const USE_VERB = matchAny(`${PAST_USE_VERB}, use, using, do, doing, try, trying,
  practi[cs]e, practi[cs]ing`);

export const RATING_VERB =
  matchAny(`give, gave, giving, rate, rated, rating, score, scored, scoring,
  call, put, putting, mark, marking, log, logging, record, add, set, say, guess, reckon, go with,
  going with, go for`);

/** What people also describe with a number, so that "it was a 5" may not be about the skill. */
export const MEASURED_THING_PATTERN =
  definePattern(`mood, urges?, cravings?, anxiety, anger, sadness,
  fear, shame, guilt, joy, pain, distress, stress, depression, misery, intensity, energy, suds`);

/** These never belong to the name of an unknown skill. */
export const NON_NAME_PATTERN =
  definePattern(`i, id, im, ive, ill, me, myself, we, you, he, hes, she,
  shes, they, him, her, them, it, its, that, thats, this, there, which, one, nothing, everything,
  is, was, are, were, be, been, has, have, had, do, did, didnt, dont, wasnt, couldnt, cant, not, no,
  got, went, felt, came, took, made, left, kept, sat, slept, said, fell, ate, think, ${RATING_VERB}, level, an?, \\w+ed, \\w+ly,
  at, in, on, to, for, of, by, with, from, about, around, before, after, until, than, or, only, just,
  both, all, each, today, tonight, day, morning, afternoon, evening, night, earlier, now, first, twice,
  once, times?, minutes?, hours?, skills?, rating, score, good, great, fine, bad, hard, tough, rough,
  easy, difficult, help, helpful, useful, nice, amazing, better, much, lot, bit, anyway, sorry`);
