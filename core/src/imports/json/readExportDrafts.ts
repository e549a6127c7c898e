import { array, mixed, number, object, string, type AnySchema } from 'yup';
import { findWritingDraftKind, type WritingDraftKind } from '../../account/draftScopes';
import { localDateField } from '../../rows/fields';
import type { ImportContent } from '../content';

export type DraftCheck = (value: unknown) => boolean;

function buildDraftSchemas(isJournalDraft: DraftCheck): Record<WritingDraftKind, AnySchema> {
  const text = string().defined();
  const answers = array(number().required()).required();
  const callNotes = { situation: string(), skillsTried: string(), request: string() };
  return {
    journal: mixed().test(isJournalDraft),
    note: object({ text, baseNote: text }),
    noteLine: text,
    callNotes: object({ editDate: localDateField, ...callNotes }),
    assessment: object({ startDate: localDateField, answers }),
  };
}

/** Returns the exported drafts that a screen can open. The state of onboarding or of the player is not writing. */
export function readExportDrafts(
  drafts: Record<string, unknown>,
  isJournalDraft: DraftCheck,
): ImportContent {
  const schemas = buildDraftSchemas(isJournalDraft);
  const content: ImportContent = { items: [], skippedItems: [] };
  for (const [key, value] of Object.entries(drafts)) {
    const kind = findWritingDraftKind(key);
    if (!kind) continue;
    if (schemas[kind].isValidSync(value, { strict: true }))
      content.items.push({ type: 'draft', key, value });
    else content.skippedItems.push({ reason: 'invalidRow', excerpt: key });
  }
  return content;
}
