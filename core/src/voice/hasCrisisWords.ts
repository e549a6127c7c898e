import { splitWords } from './parser/splitWords';
import { definePattern } from './parser/vocabulary';

const SUICIDE_PATTERN = definePattern(`suicid\\w*, unaliv\\w*, kms, overdos\\w*,
  (?:end|ending|take|taking) my (?:own )?life, (?:end|ending) it all,
  (?:to|gonna|wanna|of|about|like) (?:end|ending) (?:it|things|everything),
  (?:(?:want|wants|wanted|wanting|going|deserve|ready|like) to|wanna) (?:die|be dead),
  (?:wish|wished|wishing) i (?:was dead|were dead|could die|would die|(?:was|had) never),
  (?:better off|rather be) (?:dead|without me), (?:like|about|of) dying, (?:want to|wanna) disappear`);

const NOT_LIVING_PATTERN = definePattern(`
  (?:dont|do not|didnt|no longer) (?:want to|wanna) (?:live|be alive|be here|exist|wake up|go on),
  (?:no reason|nothing) to live, no point (?:in )?(?:living|going on), (?:not|isnt) worth living,
  (?:cant|cannot) (?:go on|keep myself safe|stay safe|(?:do|take) (?:this|it) any ?more),
  (?:im not|i am not|i dont feel) safe, (?:took|taken|take|swallowed) (?:too many|all my|all the|a lot of) (?:pills|tablets|meds)`);

const SELF_HARM_PATTERN = definePattern(`self ?(?:harm|injur)\\w*,
  (?:kill|hurt|harm|cut|burn|hang|injur|poison|shoot|starv|hit|drown|stab)\\w* my ?self,
  (?:(?:^to|want to|wanted to|wanna|going to|urges? to) (?:cut|burn)|^cutting)(?! (?:back|down|off|out|bridges)),
  (?:been|started|keep|stop|like|im|from) cutting, cut my (?:arms?|wrists?|legs?|thighs?)`);

// "It didn't help" is a remark about a skill, so "help" counts only as a request.
const HELP_REQUEST_PATTERN = definePattern(`(?:need|get me|want) (?:some |your |urgent )?help,
  (?:please|someone|somebody|anyone|can you) help, (?:im|i am) (?:in|having) (?:a )?crisis, an emergency`);
const CALL_FOR_HELP_PATTERN =
  /(?:^|, )(?:(?:hey|oh|siri|alexa|midpath) ){0,3}(?:help|cutting|crisis|emergency)\b/;

const SELF_HARM_PATTERNS = [SUICIDE_PATTERN, NOT_LIVING_PATTERN, SELF_HARM_PATTERN];
const CRISIS_PATTERNS = [...SELF_HARM_PATTERNS, HELP_REQUEST_PATTERN, CALL_FOR_HELP_PATTERN];

function matchesAnyPattern(text: string, patterns: readonly RegExp[]): boolean {
  const words = splitWords(text).join(' ');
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
