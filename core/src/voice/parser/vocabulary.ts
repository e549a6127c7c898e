// Words are lower case, without apostrophes.

function defineWords(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const NUMBER_WORDS: ReadonlyMap<string, number> = new Map([
  ...[
    ...defineWords(`zero one two three four five six seven eight nine ten eleven twelve thirteen
      fourteen fifteen sixteen seventeen eighteen nineteen`),
  ].map((word, index) => [word, index] as const),
  ...[...defineWords('twenty thirty forty fifty sixty seventy eighty ninety hundred')].map(
    (word, index) => [word, 20 + 10 * index] as const,
  ),
  ['nought', 0],
  ['thousand', 1000],
  ['million', 1_000_000],
]);

export const SEPARATOR_WORDS = defineWords('and then but also plus');

/** Dropped from inside a skill's name. */
export const DETERMINERS = defineWords('a an the my your');

/** The next word names a skill: "used STOP". */
export const USE_VERBS = defineWords(`use used using practice practiced practicing practise
  practised practising tried did rate rated log record add`);

/** These can stand between a skill and its rating: "STOP was a 4". */
export const LINKING_WORDS = defineWords(`a an is was at as of skill skills rating rated today gets
  got maybe probably about score scored level equals number really helped worked`);

/** These introduce a rating: "it was a 4". */
export const RATING_CUES = defineWords('it rating rated score scored level');

/** These attach a rating to the skill that follows: "4 for STOP". */
export const RATING_PREPOSITIONS = defineWords('for to on');

/** These start a phrase that describes the situation: "Wise Mind at work". */
export const CONTEXT_WORDS = defineWords(`at with in on for to during when while after before
  because about around since until over`);

/** The previous number is a quantity: "5 minutes". */
export const UNIT_WORDS = defineWords(`second seconds minute minutes min mins hour hours day days
  week weeks time times more round rounds breaths am pm oclock percent of skills things`);

/** The next number is a pronoun or a count: "that one". */
export const COUNT_MARKERS = defineWords('the this which my every day step');

/** The next number is not the exact rating: "not 5", "more than 5". */
export const INEXACT_MARKERS = defineWords(
  'not wasnt isnt than least under over above below almost nearly',
);

/** These mean that the speech is not about today. */
export const OTHER_DATE_PATTERN = /\b(yesterday|tomorrow|last night|last week|days ago)/;

/** Skill names that are also everyday words. */
export const EVERYDAY_WORDS = defineWords('stop give please fast improve accepts effectively tip');

/** An everyday word is a verb after these: "I'd give". */
export const VERB_MARKERS = defineWords('i id ill we you would will could should can lets please');

/** An everyday word may continue a phrase after these: "to stop", "really fast". */
export const PHRASE_MARKERS = defineWords('to it me really so very quite pretty');

/** These never belong to the name of an unknown skill. */
export const FILLER_WORDS: ReadonlySet<string> = new Set([
  ...DETERMINERS,
  ...USE_VERBS,
  ...LINKING_WORDS,
  ...RATING_CUES,
  ...CONTEXT_WORDS,
  ...INEXACT_MARKERS,
  ...VERB_MARKERS,
  ...defineWords(`ive im me its that thats this be been were have has got gets give gave put set
    mark make say think guess reckon check checkin checking card diary midpath tonight morning
    afternoon evening earlier now just again twice once really very so quite well lot bit
    solid helped worked felt maybe perhaps probably definitely like um uh er oh ok okay hey hi
    hello siri alexa thanks thank yes yeah no or sorry wait mean meant actually rather scratch
    change correction didnt couldnt equals number points some along followed by tell ask went pretty good great fine bad hard
    better helpful useful overall`),
]);
