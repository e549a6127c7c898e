import { MAX_TARGET_RATING } from '../card/schemas';
import type { ExerciseReference } from '../skills/exercises';
import type { SkillRecord } from '../skills/record';
import type { RightNowSubject } from './subjects';

const SUGGESTION_COUNT = 3;

/** A skill, and the exercise that starts it. */
export interface RightNowOption {
  skillId: string;
  exercise: ExerciseReference;
  icon: string;
  /** When or why to choose it. */
  hint: string;
}

export interface RightNowRule {
  kind: RightNowSubject['group'] | 'lifeThreatening';
  /** Limits the rule to one built-in target. */
  builtInId?: string;
  minStrength: number;
  /** Tells the user why these skills suit the moment. */
  heading: string;
  /** In the order for a user with no history. */
  options: RightNowOption[];
}

export interface RightNowRequest {
  subject: RightNowSubject;
  strength: number;
  getRecord: (skillId: string) => SkillRecord;
  /** The options that the user has just tried, oldest first. */
  triedOptions: readonly RightNowOption[];
}

/** Returns the first of `rules` that covers `subject` at `strength`. */
function findRightNowRule(
  rules: readonly RightNowRule[],
  subject: RightNowSubject,
  strength: number,
): RightNowRule {
  if (!Number.isInteger(strength) || strength < 0 || strength > MAX_TARGET_RATING)
    throw new RangeError(`strength must be an integer from 0 to 5, received ${strength}`);
  const subjectKind = subject.isLifeThreatening ? 'lifeThreatening' : subject.group;
  const rule = rules.find(
    ({ kind, builtInId, minStrength }) =>
      kind === subjectKind &&
      (builtInId === undefined || builtInId === subject.builtInId) &&
      strength >= minStrength,
  );
  if (!rule) throw new RangeError(`no rule has kind=${subjectKind} and strength=${strength}`);
  return rule;
}

/** The share of days on which a skill helped. The extra day ranks 7 of 9 above 1 of 1. */
function computeHelpScore({ helpedDayCount, usedDayCount }: SkillRecord): number {
  return helpedDayCount / (usedDayCount + 1);
}

/**
 * Returns options for three different skills, the lead first. The rule decides which are suitable.
 * Among those, skills that have helped come first, and options that were just tried come last.
 */
export function suggestSkills(
  rules: readonly RightNowRule[],
  { subject, strength, getRecord, triedOptions }: RightNowRequest,
): { heading: string; leadsWithCrisisHelp: boolean; options: RightNowOption[] } {
  const rule = findRightNowRule(rules, subject, strength);
  const rankedOptions = rule.options
    .map((option, ruleIndex) => ({
      option,
      ruleIndex,
      triedIndex: triedOptions.lastIndexOf(option),
      helpScore: computeHelpScore(getRecord(option.skillId)),
    }))
    .sort(
      (left, right) =>
        left.triedIndex - right.triedIndex ||
        right.helpScore - left.helpScore ||
        left.ruleIndex - right.ruleIndex,
    )
    .map(({ option }) => option);
  const options = rankedOptions
    .filter((option) => option === rankedOptions.find(({ skillId }) => skillId === option.skillId))
    .slice(0, SUGGESTION_COUNT);
  return { heading: rule.heading, leadsWithCrisisHelp: rule.kind === 'lifeThreatening', options };
}
