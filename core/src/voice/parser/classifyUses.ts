import { getPhrase, type Phrase } from './listPhrases';
import { markPastPhrases } from './markPastPhrases';
import { definePattern, matchAny, PAST_USE_VERB, RATING_VERB } from './vocabulary';

/**
 * What the speaker says of a skill: they `used` it today, left it `unused`, speak of an `otherDate`
 * or a plan, or name it for an `unrelated` reason, such as a question or someone else's use.
 */
export type SkillUse = 'used' | 'unused' | 'otherDate' | 'unrelated';

const HYPOTHETICAL_PATTERN = definePattern(`if, wish, remind, tomorrow, next (?:time|week),
  (?:would|could|might|will) have, wouldve, couldve, imagine, suppose`);
const INTENTION_PATTERN =
  definePattern(`plan, planning, intend, hope, hoping, hopefully, aim, aiming,
  goal, will, ill, id, would, should(?! have), might, must, going to, gonna, (?:^|i )(?:want|need|have) to,
  wanna, about to, supposed to, (?:im|am) meant to, wants me to, homework is, lets, later, im (?:doing|trying)`);
/** "I'm going to give STOP a 5" reports a use, despite its "going to". */
const REPORT_PATTERN = definePattern(`${PAST_USE_VERB}, ${RATING_VERB}, check in`);
const FUTURE_ENDING_PATTERN =
  /^(?:tomorrow|next (?:time|week)|later|will|would|might|should|could|a (?:go|try))\b/;

const NON_USE_PATTERN = definePattern(`didnt, havent, couldnt, cant, dont, not, never, no, forgot,
  failed, refused, skipped, without, wanted to, meant to, planned, thought (?:of|about), considered,
  should have, shouldve, almost, nearly`);

const UNRELATED_PATTERN = new RegExp(
  [
    // A question or a request that is no check-in.
    `^${matchAny('was(?! able| using| doing| trying| practi), is, does, what, whats, how, why')}\\b`,
    `\\b${matchAny(`(?:did|do|should|have) i, (?:can|could) i (?:use|try|do), (?:dont|didnt|wouldnt|wont|cant|couldnt|not) (?:${RATING_VERB}|think),
      delete, remove, undo, cancel, lower`)}\\b`,
    // A habit or a lesson.
    `\\b${matchAny('usually, normally, always, used to, (?:learned|learnt|read|talked) about')}\\b`,
    // A skill that is only a contrast or a time: "TIPP instead of STOP", "my mood after TIPP".
    `\\b${matchAny('not, wasnt, isnt, or, than, instead of, after, before, during, despite')}(?: using| doing)?(?: the| an?| my)?$`,
  ].join('|'),
);

const NON_SUBJECT = matchAny(`i, ive, id, we, have, had, just, only, first, never, today, tonight,
  morning, afternoon, evening, earlier, later, skills?, \\w+ly`);
const OTHER_PERSON_PATTERN = definePattern(`he, she, they, (?:his|her|their|your)$,
  (?!${NON_SUBJECT} )\\w+ (?:used|uses|did|does|tried|practi[cs]ed|gave|gives|rated|rates|thinks|says|said(?! to))`);

/** Dictation may have no punctuation, so a clause is taken to start at its last "I". */
function trimToSubject(clause: string): string {
  return clause.slice(Math.max(0, ` ${clause} `.lastIndexOf(' i ')));
}

/** `clause` is the words before the skill. */
function classifyReport(clause: string): SkillUse {
  const ownClause = trimToSubject(clause);
  if (UNRELATED_PATTERN.test(clause) || OTHER_PERSON_PATTERN.test(ownClause)) return 'unrelated';
  return NON_USE_PATTERN.test(ownClause) ? 'unused' : 'used';
}

/** Returns the use of each phrase's skill. Any other phrase is `otherDate` or `used`, by its day. */
export function classifyUses(phrases: readonly Phrase[]): SkillUse[] {
  const isPastByIndex = markPastPhrases(phrases);
  // A plan continues across clauses, until something is reported.
  let isPlan = false;
  let clause = '';

  return phrases.map(({ words, head }, index) => {
    const previousType = getPhrase(phrases, index - 1).head.type;
    // A count interrupts a clause: "I didn't do my 5 minute body scan".
    clause = previousType === 'number' && words !== '' ? `${clause} ${words}` : words;
    // "Cope Ahead for tomorrow" describes the skill before it, and starts no plan.
    if (previousType !== 'skill' || head.type === 'skill') {
      const isIntended = !REPORT_PATTERN.test(words) && (isPlan || INTENTION_PATTERN.test(words));
      isPlan = isIntended || HYPOTHETICAL_PATTERN.test(words);
    } else {
      clause = '';
    }
    if (isPastByIndex[index]) return 'otherDate';
    if (head.type !== 'skill') return 'used';
    const isFuture = isPlan || FUTURE_ENDING_PATTERN.test(getPhrase(phrases, index + 1).words);
    return isFuture ? 'otherDate' : classifyReport(clause.trim());
  });
}
