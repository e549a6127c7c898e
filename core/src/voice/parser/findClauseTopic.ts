import { getPhrase, type Phrase } from './listPhrases';
import { definePattern, defineWords, matchAny, USE_VERB } from './vocabulary';

/** What a clause is about: the skill ("and it helped"), or something else ("and slept"). */
export type ClauseTopic = 'skill' | 'other';

/** A clause after one of these says when or why the skill was used. */
const SUBORDINATING_CONJUNCTIONS = defineWords('when, while, because, although');

const APPRAISAL = matchAny(`good, great, fine, nice, amazing, brilliant, bad, awful, easy, hard,
  tough, difficult, luck, effect, use`);
const SKILL_REMARK_PATTERN =
  definePattern(`^(?:it|its|that|thats|which|this)(?! (?:was )?(?:late|early)),
  it$, ${USE_VERB} it, ^i did$, skills?, (?:un)?help\\w*, worked, (?:didnt|not) work, useful, useless,
  effective, difference, naturally, calm\\w*, (?:felt|feel|feeling)(?: much| a lot| a bit)? better,
  ^(?:(?:went|was|felt|not|no) )?${APPRAISAL}$`);
/** A modifier or a hesitation: "at work", "twice", "let me think". */
const ASIDE_PATTERN =
  definePattern(`^(?:just |only )?(?:at|in|on|with|for|during|after|before|about|to|instead),
  ^(?:today|tonight|earlier|once|twice)$, ^(?:i (?:think|guess|suppose|dont know)|let me (?:think|see)|lets see)$`);

/** Returns null if the phrase at `index` changes no topic, or is only part of a clause. */
export function findClauseTopic(phrases: readonly Phrase[], index: number): ClauseTopic | null {
  const { words, head } = getPhrase(phrases, index);
  const previousHead = getPhrase(phrases, index - 1).head;
  if (previousHead.type !== 'separator' || head.type !== 'separator') return null;
  if (SKILL_REMARK_PATTERN.test(words)) return 'skill';
  const isDependent =
    SUBORDINATING_CONJUNCTIONS.has(previousHead.text) || ASIDE_PATTERN.test(words);
  return isDependent ? null : 'other';
}
