import { MAX_JOURNAL_BODY_LENGTH, MAX_WORKSHEET_ANSWERS_LENGTH } from '../journal/schemas';
import { buildUpsertEdit, type RowEdit } from '../rows/edits';
import { isEqualValue } from '../rows/row';
import type { WorksheetAnswers } from './answers';
import { renderWorksheetBody } from './body';
import type { Worksheet } from './definition';
import { pickAnswerFields, type AnswerFields } from './readEntryAnswers';
import { normalizeWorksheetAnswer, pickFinalAnswers } from './steps';

export const CHAIN_WORKSHEET_ID = 'chain-analysis';
export const MISSING_LINKS_WORKSHEET_ID = 'missing-links';

/** What a worksheet is about: a chain's target, or the homework of a missing-links analysis. */
export interface WorksheetSubject {
  id: string;
  label: string;
}

export interface WorksheetDraft {
  kind: 'worksheet';
  worksheetId: string;
  entryId: string;
  isNewEntry: boolean;
  date: string;
  title: string;
  subject: WorksheetSubject | undefined;
  /** Undefined means the first step. */
  stepId: string | undefined;
  /** As typed, and including those on a branch that the user has left. */
  answers: WorksheetAnswers;
  initialAnswers: WorksheetAnswers;
  /** The entry as it was when the draft began, which is the base for merging another phone's edit. */
  shownFields: AnswerFields;
}

type DraftOptions = Pick<WorksheetDraft, 'entryId' | 'date'> & Partial<WorksheetDraft>;

/** Returns a draft for a new entry. A `subject` fills in the first step, which must be a text step. */
export function createWorksheetDraft(worksheet: Worksheet, options: DraftOptions): WorksheetDraft {
  const { subject } = options;
  const [firstStep] = worksheet.steps;
  const answers: WorksheetAnswers =
    subject && firstStep ? { [firstStep.id]: { type: 'text', text: subject.label } } : {};
  return {
    kind: 'worksheet',
    worksheetId: worksheet.id,
    isNewEntry: true,
    title: subject && worksheet.id === CHAIN_WORKSHEET_ID ? subject.label : worksheet.title,
    subject,
    stepId: undefined,
    answers,
    initialAnswers: answers,
    shownFields: pickAnswerFields(undefined),
    ...options,
  };
}

export function hasDraftChanges({ answers, initialAnswers }: WorksheetDraft): boolean {
  return Object.keys({ ...initialAnswers, ...answers }).some(
    (stepId) =>
      !isEqualValue(
        normalizeWorksheetAnswer(answers[stepId]),
        normalizeWorksheetAnswer(initialAnswers[stepId]),
      ),
  );
}

export function buildAnswerFields(worksheet: Worksheet, answers: WorksheetAnswers): AnswerFields {
  const finalAnswers = pickFinalAnswers(worksheet, answers);
  return {
    body: renderWorksheetBody(worksheet, finalAnswers),
    worksheetAnswers: JSON.stringify(finalAnswers),
  };
}

/** Answers that are each within their limit can pass the entry's together, or once escaped. */
export function areAnswerFieldsTooLong({ body, worksheetAnswers }: AnswerFields): boolean {
  return (
    body.length > MAX_JOURNAL_BODY_LENGTH ||
    (worksheetAnswers ?? '').length > MAX_WORKSHEET_ANSWERS_LENGTH
  );
}

/** Saves `draft` as a journal entry, of a `kind` that release 1.0 can read. */
export function buildWorksheetEdit(draft: WorksheetDraft, answerFields: AnswerFields): RowEdit {
  const { entryId, worksheetId, date, title, subject, isNewEntry, shownFields } = draft;
  const isChain = worksheetId === CHAIN_WORKSHEET_ID;
  const fields = {
    ...answerFields,
    date,
    title,
    worksheetId,
    kind: isChain ? ('chainAnalysis' as const) : ('freeText' as const),
    targetId: isChain && subject ? subject.id : null,
    mood: null,
  };
  const edit = buildUpsertEdit(
    'journalEntries',
    entryId,
    fields,
    isNewEntry ? fields : answerFields,
  );
  return { ...edit, shownFields };
}
