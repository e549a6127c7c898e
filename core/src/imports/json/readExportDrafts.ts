import { array, mixed, number, object, string, type AnySchema } from 'yup';
import { localDateField } from '../../rows/fields';
import type { ImportContent } from '../content';

export type DraftCheck = (value: unknown) => boolean;

/** Returns the shape of each kind of draft that holds the user's writing, by the first part of its key. */
function buildDraftSchemas(isJournalDraft: DraftCheck): Map<string, AnySchema> {
  const text = string().defined();
  const answers = array(number().required()).required();
  const callNotes = { situation: string(), skillsTried: string(), request: string() };
  return new Map<string, AnySchema>([
    ['journalDrafts', mixed().test(isJournalDraft)],
    ['noteDrafts', object({ text, baseNote: text })],
    ['rightNowDrafts', text],
    ['coachingDrafts', object({ editDate: localDateField, ...callNotes })],
    ['assessmentDrafts', object({ startDate: localDateField, answers })],
  ]);
}

/** Returns the exported drafts that a screen can open. The state of onboarding or of the player is not writing. */
export function readExportDrafts(
  drafts: Record<string, unknown>,
  isJournalDraft: DraftCheck,
): ImportContent {
  const schemas = buildDraftSchemas(isJournalDraft);
  const content: ImportContent = { items: [], skippedItems: [] };
  for (const [key, value] of Object.entries(drafts)) {
    const schema = schemas.get(key.replace(/\/.*/, ''));
    if (!schema) continue;
    if (schema.isValidSync(value, { strict: true }))
      content.items.push({ type: 'draft', key, value });
    else content.skippedItems.push({ reason: 'invalidRow', excerpt: key });
  }
  return content;
}
