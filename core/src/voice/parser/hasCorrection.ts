import { formatToken, type Token } from './tokenize';
import { definePattern, matchAny } from './vocabulary';

const RETRACTION_PATTERN = definePattern(`i mean, i meant, never ?mind, correction, or rather, oops,
  whoops, my mistake, wrong (?:skill|one|number), thats (?:wrong|not right), just kidding, (?:make|change) (?:that|it) (?:to |an? )*(?:NUMBER|SKILL),
  take (?:that|it) back,
  (?:scratch|scrap|strike|erase|disregard|cancel|ignore|forget|delete|undo|remove|dont save|dont log) (?:that|it|this)`);

const PAUSE = '(?: (?:,|um|uh|er|hmm|oh|or|well|but)){0,4}';

/** These words have other uses, and correct only straight after a number or a pause. */
const INTERRUPTION_PATTERN = new RegExp(
  [
    `(?:NUMBER|SKILL|,)${PAUSE} ${matchAny('sorry, wait, hang on, hold on, cancel, rather(?! than)')}\\b`,
    `NUMBER${PAUSE} actually .`,
    `NUMBER${PAUSE} (?:no|nope|not)(?: ,|$| ${matchAny('SKILL, NUMBER, an?, i, it, that, wait, sorry, really$')}\\b)`,
  ].join('|'),
);

/** True if the speaker takes something back after naming a skill, as in "STOP 6, sorry, TIPP 6". */
export function hasCorrection(tokens: readonly Token[]): boolean {
  const firstSkillIndex = tokens.findIndex(({ type }) => type === 'skill');
  if (firstSkillIndex === -1) return false;
  const text = tokens.slice(firstSkillIndex).map(formatToken).join(' ');
  return RETRACTION_PATTERN.test(text) || INTERRUPTION_PATTERN.test(text);
}
