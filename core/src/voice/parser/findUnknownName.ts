import { getPhrase, type Phrase } from './listPhrases';
import { MEASURED_THING_PATTERN, NON_NAME_PATTERN, PAST_USE_VERB } from './vocabulary';

const NAME_PATTERN = new RegExp(
  `^(?:(?:i )?${PAST_USE_VERB} (?:some |an? )?)?((?!the |my )\\S+(?: \\S+){0,2}?)(?: (?:was|is|gets) an?)?$`,
);

/** Returns the words that stand where a skill's name would, as in "juggling 5" or "I did yoga". */
export function findUnknownName(phrases: readonly Phrase[], index: number): string | null {
  const { words, head } = getPhrase(phrases, index);
  const startsClause = getPhrase(phrases, index - 1).head.type === 'separator';
  const endsClause =
    head.type === 'separator' ||
    (head.type === 'number' && getPhrase(phrases, index + 1).words === '');
  const name = startsClause && endsClause ? NAME_PATTERN.exec(words)?.[1] : undefined;
  return name && !NON_NAME_PATTERN.test(name) && !MEASURED_THING_PATTERN.test(name) ? name : null;
}
