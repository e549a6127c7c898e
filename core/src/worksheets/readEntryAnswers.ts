import { array, object, string, type Schema } from 'yup';
import type { JournalEntry } from '../journal/schemas';
import { defineEnum, defineInteger } from '../rows/fields';
import { CHAIN_LINK_KINDS, type WorksheetAnswers } from './answers';
import { listAddedLines } from './body';
import type { Worksheet, WorksheetStep } from './definition';
import { ADDED_TEXT_STEP_ID, listTypedTexts, MAX_WORKSHEET_RATING } from './steps';

/** The fields of a journal entry that are rendered from a worksheet's answers. */
export type AnswerFields = Pick<JournalEntry, 'body' | 'worksheetAnswers'>;

/** Returns the fields of `entry` or, without one, those of an entry that has no answers. */
export function pickAnswerFields(entry: JournalEntry | undefined): AnswerFields {
  return { body: entry?.body ?? '', worksheetAnswers: entry?.worksheetAnswers ?? null };
}

function defineValueFields(step: WorksheetStep): Record<string, Schema> {
  const text = string().defined();
  switch (step.type) {
    case 'text':
      return { text };
    case 'list':
      return { items: array(text).required() };
    case 'choice':
      return { optionIds: array(defineEnum(step.options.map(({ id }) => id))).required() };
    case 'rating':
      return { rating: defineInteger(0, MAX_WORKSHEET_RATING) };
    case 'links': {
      const kind = defineEnum(CHAIN_LINK_KINDS).nullable();
      const skill = object({ id: text, name: text }).defined().nullable();
      return { links: array(object({ id: text, kind, text, skill })).required() };
    }
  }
}

function parseAnswers(worksheet: Worksheet, json: string | null): WorksheetAnswers | undefined {
  const answerSchemas = worksheet.steps.map((step) => [
    step.id,
    object({ type: defineEnum([step.type]), ...defineValueFields(step) }),
  ]);
  const schema = object(Object.fromEntries(answerSchemas)).noUnknown();
  try {
    return schema.validateSync(JSON.parse(json ?? '{}'), { strict: true }) as WorksheetAnswers;
  } catch {
    return undefined;
  }
}

/**
 * Returns an entry's answers, with any text that only its body has as the `ADDED_TEXT_STEP_ID` answer.
 * Returns undefined if they do not fit `worksheet`, as those of a later release may not.
 */
export function readEntryAnswers(
  worksheet: Worksheet,
  { body, worksheetAnswers }: AnswerFields,
): WorksheetAnswers | undefined {
  const answers = parseAnswers(worksheet, worksheetAnswers);
  if (!answers) return undefined;
  const addedLines = listAddedLines(worksheet, answers, body);
  if (addedLines.length === 0) return answers;
  const text = [...listTypedTexts(answers[ADDED_TEXT_STEP_ID]), ...addedLines].join('\n');
  return { ...answers, [ADDED_TEXT_STEP_ID]: { type: 'text', text } };
}
