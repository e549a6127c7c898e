import { ASSESSMENT_IDS } from '../assessments/schemas';
import { ACTIVITY_DISPLAY_UNITS, ACTIVITY_UNITS, TARGET_KINDS } from '../card/schemas';
import { SAFETY_PLAN_STEPS } from '../crisis/schemas';
import { HOMEWORK_KINDS } from '../homework/schemas';
import { JOURNAL_ENTRY_KINDS } from '../journal/schemas';
import { REMINDER_TYPES } from '../reminders/schemas';
import { SKILL_MODULES } from '../skills/schemas';
import type { CollectionName } from './collections';
import type { BaseRow, UntypedRow } from './row';

type KnownValues = Record<string, readonly unknown[]>;

const TARGET_VALUES = { kind: TARGET_KINDS };
const ACTIVITY_VALUES = { unit: ACTIVITY_UNITS, displayUnit: [null, ...ACTIVITY_DISPLAY_UNITS] };
const SKILL_VALUES = { module: SKILL_MODULES };
const ASSESSMENT_VALUES = { assessmentId: ASSESSMENT_IDS };

/** The fields that decide what the rest of a row means, with the values that this release knows. */
const KNOWN_VALUES: Partial<Record<CollectionName, KnownValues>> = {
  targets: TARGET_VALUES,
  entryTargets: TARGET_VALUES,
  activities: ACTIVITY_VALUES,
  entryActivities: ACTIVITY_VALUES,
  skills: SKILL_VALUES,
  entrySkills: SKILL_VALUES,
  quizAttempts: SKILL_VALUES,
  assessmentResponses: ASSESSMENT_VALUES,
  assessmentAssignments: ASSESSMENT_VALUES,
  journalEntries: { kind: JOURNAL_ENTRY_KINDS },
  homeworkItems: { kind: HOMEWORK_KINDS },
  reminders: { type: REMINDER_TYPES },
  safetyPlanItems: { step: SAFETY_PLAN_STEPS },
};

/** False for a row from a later release that this one can neither show nor edit. It is kept as it is. */
export function isSupportedRow(collection: CollectionName, row: BaseRow): boolean {
  const knownValues = KNOWN_VALUES[collection];
  for (const field in knownValues) {
    if (!knownValues[field]?.includes((row as UntypedRow)[field])) return false;
  }
  return true;
}

export class UnsupportedRowError extends Error {
  override name = 'UnsupportedRowError';

  constructor(collection: CollectionName) {
    super(`a row of collection=${collection} has an enum value that this release does not know`);
  }
}
