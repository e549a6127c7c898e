import { array, lazy, mixed, number, object, string, type AnySchema, type Lazy } from 'yup';
import { idField, localDateField } from '../../rows/fields';
import { isWorksheetAnswers } from '../../worksheets/answers';
import type { ImportContent } from '../content';

/** Returns the shape of each kind of draft that holds the user's writing, by the first part of its key. */
function buildDraftSchemas(): Map<string, AnySchema | Lazy<unknown>> {
  const text = string().defined();
  const answers = mixed().test('worksheetAnswers', isWorksheetAnswers);
  const textsByName = object()
    .required()
    .test('texts', (value) => Object.values(value).every((item) => typeof item === 'string'));
  const entry = object({ entryId: idField, date: localDateField });
  const schemasByKind = new Map<unknown, AnySchema>([
    [
      'freeText',
      entry.shape({
        name: text,
        changes: object({ title: string(), body: string(), date: localDateField.optional() }).required(),
      }),
    ],
    ['chainAnalysis', entry.shape({ step: text, answers: textsByName })],
    ['worksheet', entry.shape({ worksheetId: idField, title: text, answers, initialAnswers: answers })],
  ]);
  const journalDraft = lazy((value) => schemasByKind.get(value?.kind) ?? mixed().test(() => false));

  return new Map<string, AnySchema | Lazy<unknown>>([
    ['journalDrafts', journalDraft],
    ['noteDrafts', object({ text, baseNote: text })],
    ['coachingCallNotes', textsByName],
    ['assessmentDrafts', object({ startDate: localDateField, answers: array(number().required()).required() })],
  ]);
}

/** Returns the exported drafts that a screen can open. The state of onboarding or of the player is not writing. */
export function readExportDrafts(drafts: Record<string, unknown>): ImportContent {
  const schemas = buildDraftSchemas();
  const content: ImportContent = { items: [], skippedItems: [] };
  for (const [key, value] of Object.entries(drafts)) {
    const schema = schemas.get(key.replace(/\/.*/, ''));
    if (!schema) continue;
    if (schema.isValidSync(value, { strict: true })) content.items.push({ type: 'draft', key, value });
    else content.skippedItems.push({ reason: 'invalidRow', excerpt: key });
  }
  return content;
}
