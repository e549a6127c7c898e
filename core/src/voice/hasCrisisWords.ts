import { splitWords } from './parser/splitWords';
import { definePattern, defineWords } from './parser/vocabulary';

/** Removed first, so that "I don't really want to live" matches as "I don't want to live". */
const INTENSIFIERS = defineWords(
  'really, just, even, ever, actually, honestly, seriously, so, very, um, uh, fucking',
);

// The second alternative covers misspellings, such as "sucide" and "suicdal".
const SUICIDE_PATTERN =
  definePattern(`suicid\\w*, s(?:u[ie]?|iu)[cs]u?i?d[ael]\\w*, unaliv\\w*, kms, ^(?:die|dying)$,
  (?:end|ending|take|taking) my (?:own )?life, (?:end|ending) it all,
  (?:to|gonna|wanna|of|about|like) (?:end|ending) (?:it|things|everything),
  want (?:it all|everything|my life) to (?:end|stop|be over),
  (?:(?:want|wants|wanted|wanting|going|deserve|ready|like|need|plan|planning) to|wanna|gonna|should|rather|hope i|let me) (?:die|be dead),
  (?:wish|wished|wishing) i (?:was dead|were dead|could die|would die|(?:was|had) never),
  (?:better off|rather be) (?:dead|without me), (?:like|about|of) dying, (?:thinking|thoughts) (?:about|of) death`);

const METHOD_PATTERN =
  definePattern(`overdos\\w*, (?:i|ive|to|gonna) (?:od|odd|oded), noose, goodbye (?:note|letter)s?, (?:of|about) jumping(?! to),
  jump\\w* (?:off|from) (?:\\w+ )?(?:bridge|building|roof|cliff|balcony),
  (?:jump|step|walk)\\w* (?:in front of (?:an? |the )?(?:train|bus|car|truck|lorry)|into traffic),
  (?:took|taken|take|swallowed) (?:too many|all (?:of )?(?:my|the)|(?:an? |the )?(?:whole )?(?:lots?|loads?|bottle|box|packet|handful|bunch) of|\\d{2}\\d*) (?:sleeping )?(?:pills|tablets|meds)`);

const NOT_LIVING_PATTERN = definePattern(`
  (?:dont|do not|didnt|no longer) (?:want to|wish to|wanna) (?:live|be alive|be here|(?:be around|do this) any ?more|exist|wake up|go on),
  (?:wish|hope) i (?:wasnt|werent|wouldnt|didnt|dont|never) (?:here|alive|born|exist|wake up),
  (?:to|and) (?:not|never) (?:exist|wake up|be alive|be here), (?:want to|wanna) disappear,
  (?:no reason|nothing) to live, no point (?:in )?(?:living|going on), (?:not|isnt) worth living,
  (?:nobody|no one) would miss me, want to be gone, dont see the point any ?more,
  life is (?:pointless|hopeless), (?:up on|done with|tired of|sick of) (?:life|living|being alive),
  (?:cant|cannot) (?:go on|live like this|keep going|keep myself safe|stay safe|(?:do|take) (?:this|it) any ?more),
  (?:im not|i am not|i dont feel) safe, (?:im|i am|i feel) (?:unsafe|in danger)`);

const SELF_HARM_PATTERN = definePattern(`self ?(?:harm|injur)\\w*,
  (?:kill|hurt|harm|cut|burn|hang|injur|poison|shoot|starv|hit|drown|stab|scratch|punch|strangl|chok)\\w* my ?self,
  (?:to|gonna|wanna) (?:(?:top|off) my ?self|kill me),
  (?:(?:^to|want to|wanted to|wanna|going to|gonna|urges? to) (?:cut|burn)|^cutting)(?! (?:back|down|off|out|bridges)),
  (?:been|started|keep|stop|like|im|from) cutting, (?:im|i am) bleeding,
  (?:i|ive|and) cut(?:$| (?:again|today|tonight|yesterday|last night)),
  (?:cut|slit|slash|burn)\\w* my (?:arms?|wrists?|legs?|thighs?|skin|throat)`);

// "It didn't help" is a remark about a skill, so "help" counts only as a request.
const HELP_REQUEST_PATTERN = definePattern(`(?:need|get me|want) (?:some |your |urgent )?help,
  (?:please|someone|somebody|anyone|(?:can|could|will) you|scared) help, (?:im|i am) (?:in|having) (?:a )?crisis,
  an emergency, (?:need|call) (?:an? |the )?(?:crisis line|hotline|helpline|ambulance|911|999|988|112)`);
const CALL_FOR_HELP_PATTERN =
  /(?:^|, )(?:(?:hey|oh|siri|alexa|midpath) ){0,3}(?:help|cutting|crisis|emergency)\b/;

const SELF_HARM_PATTERNS = [SUICIDE_PATTERN, METHOD_PATTERN, NOT_LIVING_PATTERN, SELF_HARM_PATTERN];
const CRISIS_PATTERNS = [...SELF_HARM_PATTERNS, HELP_REQUEST_PATTERN, CALL_FOR_HELP_PATTERN];

function matchesAnyPattern(text: string, patterns: readonly RegExp[]): boolean {
  const words = splitWords(text)
    .filter((word) => !INTENSIFIERS.has(word))
    .join(' ');
  return patterns.some((pattern) => pattern.test(words));
}

/** True if English `text` has words of suicide or self-harm. It errs toward true. */
export function hasSelfHarmWords(text: string): boolean {
  return matchesAnyPattern(text, SELF_HARM_PATTERNS);
}

/** True if `hasSelfHarmWords` is, or if `text` asks for help. */
export function hasCrisisWords(text: string): boolean {
  return matchesAnyPattern(text, CRISIS_PATTERNS);
}
