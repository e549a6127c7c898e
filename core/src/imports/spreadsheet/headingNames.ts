import { memoizeByCell } from '../csv/cells';
import { normalizeHeading } from '../csv/header';
import { capitalizeName } from '../newItems';
import type { SpreadsheetColumn } from './columns';

/** The words of a normalized heading that say what kind of answer its column holds. */
export const HEADING_PATTERNS = {
  acted: /\b(act|acted|actions?)\b/,
  count: /\b(count|times|how many|number of)\b/,
  urge: /\b(urges?|cravings?|thoughts|ideation)\b/,
  hours: /\b(hours?|hrs?|h)\b/,
  minutes: /\b(minutes?|mins?)\b/,
  note: /\b(notes?|comments?|remarks?|reflections?|what happened)\b/,
  skill: /\bskills?\b/,
};

const SCALE_PATTERN =
  /\([^()]*\)|\[[^[\]]*\]|-?\d+ ?([-–—_]|to) ?\+?\d+|(out of|\/) ?\d+|\by(es)?\/no?\b/gi;
/** Words that say how an item is answered, and are not part of its name. */
const ANSWER_WORD_PATTERN =
  /\b(urges? (to|for)|urges?|acted on|acted|actions?|count|times|how many|(number|hours|minutes) of|(in )?(hours|hrs|minutes|mins))\b/gi;
const FILLER_WORD_PATTERN =
  /\b(act|on|h|min|skill|used|took|taken|rating|score|level|intensity|highest|overall|daily|today|my|\d+)\b/g;

function removeAnswerWords(heading: string): string {
  return heading
    .normalize('NFKC')
    .replace(SCALE_PATTERN, ' ')
    .replace(/_/g, ' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(ANSWER_WORD_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s:?–-]+|[\s:?–-]+$/g, '');
}

/** Returns what two names of one item have in common: "selfharm" for "Urge to self-harm (0–5)". */
export const getNameKey = memoizeByCell((name) =>
  normalizeHeading(removeAnswerWords(name))
    .replace(FILLER_WORD_PATTERN, '')
    .replace(/&/g, 'and')
    .replace(/ /g, ''),
);

/** Returns the name of a new item for `column`: "Gambling" for "Gambling urge (0–5)". */
export function getColumnName({ heading, index }: SpreadsheetColumn): string {
  return capitalizeName(removeAnswerWords(heading) || heading || `#${index + 1}`);
}
