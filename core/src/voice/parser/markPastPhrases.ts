import type { Phrase } from './listPhrases';
import { formatToken } from './tokenize';
import { definePattern, matchAny } from './vocabulary';

const WEEKDAY = matchAny('(?:mon|tues|wednes|thurs|fri|satur|sun)day, weekend');
const PAST_DAY = matchAny('yesterday, last (?:night|evening|week|month|year|time)');
const MONTH =
  matchAny(`january, february, march, april, may, june, july, august, september, october,
  november, december`);
const ORDINAL = matchAny(`\\d+(?:st|nd|rd|th),
  (?:(?:twenty|thirty) )?(?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|\\w+teen|\\w+tie)th)`);

const TODAY_PATTERN = definePattern(
  'todays?, tonight, this (?:morning|afternoon|evening), just now',
);
const PAST_PATTERN =
  definePattern(`${PAST_DAY}s?, (?:days?|nights?|weeks?|months?|years?) (?:ago|back),
  the (?:other|previous) (?:day|night|morning|evening|week), the (?:day|night) before, (?:this|past|in the) (?:week|month), (?:at|on|over) (?:christmas|easter|thanksgiving|new years)`);
/** These can be past or future. */
const NAMED_DATE_PATTERN = definePattern(
  `${WEEKDAY}s?, (?:on|in|of) ${MONTH}, ${MONTH} (?:the )?${ORDINAL},
  on the ${ORDINAL}(?! (?:try|go|attempt|floor))`,
);
const PRESENT_TENSE_PATTERN = definePattern('im, i am, i have, ive got, is, its, ill, will, next');

/** A day that is the topic, not the time: "Cope Ahead for Monday's meeting", "better than yesterday". */
const TOPIC_PATTERN = new RegExp(
  `\\b(?:(?:about|than|since|unlike) (?:${PAST_DAY}|${WEEKDAY})s?|for ${WEEKDAY}s(?! (?:card|diary|entry|SKILL)))\\b`,
  'g',
);

/** Last night's sleep explains today, if a contrast or nothing follows: "I slept badly last night but…". */
function isSleepRemark(clause: string): boolean {
  const isAboutSleep =
    /\b(?:slept|sleep)\b/.test(clause) && !/\b(?:couldnt|to) sleep\b/.test(clause);
  return isAboutSleep && clause.includes('last night') && / (?:but|still|yet|)$/.test(clause);
}

function findClauseDay(phrases: readonly Phrase[]): 'today' | 'past' | null {
  const clause = phrases
    .flatMap(({ words, head }) => (words ? [words, formatToken(head)] : formatToken(head)))
    .join(' ')
    .replace(TOPIC_PATTERN, '');
  const hasSkill = clause.includes('SKILL');
  if (PAST_PATTERN.test(clause) && (hasSkill || !isSleepRemark(clause))) return 'past';
  if (NAMED_DATE_PATTERN.test(clause) && (hasSkill || !PRESENT_TENSE_PATTERN.test(clause)))
    return 'past';
  return TODAY_PATTERN.test(clause) ? 'today' : null;
}

/**
 * Returns, for each phrase, whether it may be about an earlier day. Once an utterance names such a
 * day, only the clauses from "today" onward are taken to be about today.
 */
export function markPastPhrases(phrases: readonly Phrase[]): boolean[] {
  const endIndexes = phrases.flatMap(({ head }, index) =>
    head.type === 'separator' ? index + 1 : [],
  );
  const clauses = endIndexes.map((endIndex, index) =>
    phrases.slice(endIndexes[index - 1] ?? 0, endIndex),
  );
  const days = clauses.map(findClauseDay);
  let isPast = days.includes('past');
  return clauses.flatMap((clause, index) => {
    if (days[index]) isPast = days[index] === 'past';
    return clause.map(() => isPast);
  });
}
