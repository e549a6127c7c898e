import { formatToken, type Token } from './tokenize';
import { defineWords, matchAny, RATING_VERB, USE_VERB } from './vocabulary';

/** Skill names that are far more often ordinary words. */
const EVERYDAY_WORDS = defineWords('stop, give, please, fast, improve, accepts, effectively, tip');

const CONTEXT_TOKEN_COUNT = 4;
const DETERMINER = '(?: (?:an?|the|my|some))?';
const NAMING_WORD = matchAny(`${USE_VERB}, ${RATING_VERB}, NUMBER (?:for|to|on)`);

// These match the tokens before or after a name, in which every separator is a comma.
const NAMED_PATTERN = new RegExp(`\\b${NAMING_WORD}${DETERMINER}$`);
const LISTED_PATTERN = /(?:,|\b(?:NUMBER|SKILL|for|with|today|tonight|first|just|are|were))$/;
const NOUN_POSITION_PATTERN = new RegExp(
  `(?:,|\\b${matchAny(`${NAMING_WORD}, NUMBER, SKILL, for, with, on, of, from, about, to, in, down, or,
    not, wasnt, was, is, i, think, today, tonight, morning, afternoon, evening, first, just`)})${DETERMINER}$`,
);
const NAME_END_PATTERN = new RegExp(
  `^(?:,|${matchAny(`NUMBER, SKILL, was, is, were, gets, got, deserves, an?, as, at, with, in, on, for,
    to, down, during, before, after, instead, today, tonight, this, twice, once, earlier, i, id,
    helped, worked, didnt, rating, rated, score, level`)}\\b)`,
);
const RECIPIENT_PATTERN = /^(?:, )?(?:an? )?NUMBER (?:for|to) SKILL/;

function formatContext(tokens: readonly Token[]): string {
  return (
    tokens.map((token) => (token.type === 'separator' ? ',' : formatToken(token))).join(' ') || ','
  );
}

type Reading = 'skill' | 'word' | 'either';

function readEverydayWord(word: string, before: string, after: string): Reading {
  if (!NAME_END_PATTERN.test(after)) return 'word';
  if (NAMED_PATTERN.test(before)) return 'skill';
  if (!LISTED_PATTERN.test(before)) return 'word';
  if (word === 'give' || word === 'please') {
    const isRated = /^(?:, )?NUMBER|^(?:was|is|gets|got)\b/.test(after);
    if (!isRated || (RECIPIENT_PATTERN.test(after) && !before.endsWith('for'))) return 'word';
  }
  // In "Wise Mind fast, 5" and "Wise Mind please 5", the rating could belong to either skill.
  return before.endsWith('SKILL') && word !== 'stop' ? 'either' : 'skill';
}

function readSingleWordName(word: string, before: string, after: string): Reading {
  if (/^skills?\b/.test(after)) return 'skill';
  if (EVERYDAY_WORDS.has(word)) return readEverydayWord(word, before, after);
  const isVerbWithObject = /\b(?:i|to)$/.test(before) && after.startsWith('NUMBER');
  return NOUN_POSITION_PATTERN.test(before) && !isVerbWithObject ? 'skill' : 'word';
}

/** Demotes each one-word skill name that is an ordinary word here, as in "bus stop" or "give it a 5". */
export function resolveAmbiguousWords(tokens: readonly Token[]): Token[] {
  const resolvedTokens: Token[] = [];
  tokens.forEach((token, index) => {
    const { type, text } = token;
    if (type !== 'skill' || text.includes(' ')) {
      resolvedTokens.push(token);
      return;
    }
    const reading = readSingleWordName(
      text,
      `, ${formatContext(resolvedTokens.slice(-CONTEXT_TOKEN_COUNT))}`,
      formatContext(tokens.slice(index + 1, index + 1 + CONTEXT_TOKEN_COUNT)),
    );
    if (reading === 'skill') resolvedTokens.push(token);
    else if (reading === 'either') resolvedTokens.push({ ...token, skillIds: [] });
    else if (text !== 'please') resolvedTokens.push({ type: 'word', text });
  });
  return resolvedTokens;
}
