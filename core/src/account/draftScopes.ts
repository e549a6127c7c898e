/** The first part of the key of each draft that holds the user's writing. Other drafts hold a screen's state. */
export const WRITING_DRAFT_SCOPES = {
  journal: 'journalDrafts',
  note: 'noteDrafts',
  noteLine: 'rightNowDrafts',
  callNotes: 'coachingDrafts',
  assessment: 'assessmentDrafts',
} as const;

export type WritingDraftKind = keyof typeof WRITING_DRAFT_SCOPES;

/** Returns undefined if the draft with `key` holds no writing. */
export function findWritingDraftKind(key: string): WritingDraftKind | undefined {
  const kinds = Object.keys(WRITING_DRAFT_SCOPES) as WritingDraftKind[];
  return kinds.find((kind) => key.startsWith(`${WRITING_DRAFT_SCOPES[kind]}/`));
}
