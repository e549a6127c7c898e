/** The fields that a stored row can lack, because an earlier release does not write them. */
export const OPTIONAL_FIELD_DEFAULTS = {
  users: {
    groupDay: null,
    treatmentStartDate: null,
    homeworkReminderTime: null,
    agendaReminderTime: null,
  },
  targets: { isTherapyInterfering: false },
  activities: { displayUnit: null },
  diaryEntries: { isImported: false, isFinished: false, replacedAt: null, hasMergedText: false },
  entryTargets: { isTherapyInterfering: false, count: null },
  entryActivities: { displayUnit: null },
  journalEntries: {
    worksheetId: null,
    worksheetAnswers: null,
    targetId: null,
    hasMergedText: false,
  },
  safetyPlanItems: { isTherapist: null, coachingHours: null },
  shareGrants: { endReason: null },
  meditationSessions: { listenedSec: null },
};

type Defaults = typeof OPTIONAL_FIELD_DEFAULTS;

export type OptionalField<Name> = Name extends keyof Defaults ? keyof Defaults[Name] : never;

const DEFAULT_ENTRIES = new Map(
  Object.entries(OPTIONAL_FIELD_DEFAULTS).map(([name, defaults]) => [
    name,
    Object.entries(defaults),
  ]),
);

/** Returns `row` with every optional field. A row that has them all is returned as it is. */
export function applyFieldDefaults<StoredRow extends object>(
  collection: string,
  row: StoredRow,
): StoredRow {
  const missingEntries = DEFAULT_ENTRIES.get(collection)?.filter(
    ([field]) => row[field as keyof StoredRow] === undefined,
  );
  return missingEntries?.length ? { ...row, ...Object.fromEntries(missingEntries) } : row;
}
