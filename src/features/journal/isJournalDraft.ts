import { idField, localDateField, readEntryAnswers, type WorksheetDraft } from '@midpath/core';
import { boolean, number, object, string, type Schema } from 'yup';
import { findWorksheet } from '@content/worksheets';

function hasReadableAnswers({ worksheetId, answers, initialAnswers }: WorksheetDraft): boolean {
  const worksheet = findWorksheet(worksheetId);
  return [answers, initialAnswers].every(
    (value) =>
      worksheet &&
      value &&
      readEntryAnswers(worksheet, { body: '', worksheetAnswers: JSON.stringify(value) }),
  );
}

function defineDraftSchemas(): Schema[] {
  const text = string().defined();
  const entryValues = object({
    date: localDateField.optional(),
    title: string(),
    body: string(),
    mood: number().nullable(),
  });
  const defineDraft = (kind: string, fields: Record<string, Schema>): Schema =>
    object({
      kind: text.oneOf([kind]),
      entryId: idField,
      date: localDateField,
      ...fields,
    }).required();

  return [
    defineDraft('freeText', {
      name: text,
      changes: entryValues.required(),
      shownFields: entryValues,
    }),
    defineDraft('chainAnalysis', {
      answers: object()
        .required()
        .test((answers) => Object.values(answers).every((answer) => typeof answer === 'string')),
    }),
    defineDraft('worksheet', {
      title: text,
      isNewEntry: boolean().required(),
      subject: object({ id: idField, label: text }),
      shownFields: object({ body: text, worksheetAnswers: text.nullable() }).required(),
    }).test(hasReadableAnswers),
  ];
}

/** True if the journal can list and open `value`, a draft from outside this phone such as an export file. */
export function isJournalDraft(value: unknown): boolean {
  return defineDraftSchemas().some((schema) => schema.isValidSync(value, { strict: true }));
}
