import { normalizeText } from '../text';

// The patterns match lower-case words that are separated by one space and have no apostrophes.
const SUICIDE_PATTERN =
  /\b(suicid\w*|unalive\w*|kms|overdos\w*|(end|ending|take|taking) my (own )?life|(end|ending) it all|(to|gonna|wanna|of|about|like) (end|ending) (it|things|everything)|(want|wants|wanted|wanting|going|deserve|ready|like) to (die|be dead)|wanna (die|be dead)|(wish|wished|wishing) i (was dead|were dead|could die|would die)|(better off|rather be) (dead|without me))\b/;

const NOT_LIVING_PATTERN =
  /\b((dont|do not|didnt|no longer) (want to|wanna) (live|be alive|be here|exist|wake up|go on)|(no reason|nothing) to live|no point (in )?(living|going on)|(not|isnt) worth living|(cant|cannot) (go on|keep myself safe|stay safe)|(im|i am) not safe|(took|taken|swallowed) (too many|all my|a lot of) (pills|tablets))\b/;

const SELF_HARM_PATTERN =
  /\b(self ?(harm|injur)\w*|(kill|hurt|harm|cut|burn|hang|injur|poison|shoot|starv|hit)\w* my ?self|(want to|wanted to|wanna|going to|urges? to) (cut|burn)(?! (back|down|off|out|bridges))|(been|started|keep|stop|like) cutting)\b/;

// "It didn't help" is a remark about a skill, so "help" counts only as a request.
const HELP_REQUEST_PATTERN =
  /^((please|hey|oh|siri|alexa|midpath) )*(help|cutting|crisis|emergency)\b|\b((need|get me|want) (some )?help|(please|someone|somebody|anyone|can you) help|(im|i am) (in|having) (a )?crisis|an emergency)\b/;

/** True if English `text` has words of suicide or self-harm, or asks for help. It errs towards true. */
export function hasCrisisWords(text: string): boolean {
  const words = normalizeText(text)
    .replace(/'/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  return [SUICIDE_PATTERN, NOT_LIVING_PATTERN, SELF_HARM_PATTERN, HELP_REQUEST_PATTERN].some(
    (pattern) => pattern.test(words),
  );
}
