import {
  ADDED_TEXT_STEP_ID,
  addDays,
  areConditionsMet,
  buildAnswerFields,
  CHAIN_WORKSHEET_ID,
  splitLines,
  type ChainLink,
  type JournalEntry,
  type RowFields,
  type WorksheetAnswer,
  type WorksheetAnswers,
  type WorksheetStep,
} from '@midpath/core';
import { getWorksheet } from '@content/worksheets';
import { buildSeedRow, type SeedContext, type SeedRow } from './seedRow';

const SAMPLE_LINKS: ChainLink[] = [
  {
    id: 'thought',
    kind: 'thought',
    text: 'Nobody wants me around',
    skill: { id: 'check-the-facts', name: 'Check the Facts' },
  },
  {
    id: 'feeling',
    kind: 'feeling',
    text: 'Shame, and a tight chest',
    skill: { id: 'opposite-action', name: 'Opposite Action' },
  },
];

function buildExampleAnswer(step: WorksheetStep): WorksheetAnswer {
  const example = step.example ?? '';
  switch (step.type) {
    case 'text':
      return { type: 'text', text: example };
    case 'list':
      return { type: 'list', items: splitLines(example) };
    case 'choice':
      return {
        type: 'choice',
        optionIds: step.options.slice(0, step.isMultiple ? 2 : 1).map(({ id }) => id),
      };
    case 'rating':
      return { type: 'rating', rating: parseInt(example, 10) };
    case 'links':
      return { type: 'links', links: SAMPLE_LINKS };
  }
}

/** Answers every step with its example or first option, on the branch that `overrides` select. */
export function buildExampleAnswers(
  worksheetId: string,
  overrides: WorksheetAnswers = {},
): WorksheetAnswers {
  const answers: WorksheetAnswers = {};
  for (const step of getWorksheet(worksheetId).steps) {
    if (step.id !== ADDED_TEXT_STEP_ID && areConditionsMet(step, answers))
      answers[step.id] = overrides[step.id] ?? buildExampleAnswer(step);
  }
  return answers;
}

type WorksheetRowOptions = Partial<JournalEntry> & { answers?: WorksheetAnswers };

/** Returns a finished worksheet. By default it is today's, has example answers, and has the worksheet's id. */
export function buildWorksheetRow(
  context: SeedContext,
  worksheetId: string,
  {
    id = worksheetId,
    answers = buildExampleAnswers(worksheetId),
    ...fields
  }: WorksheetRowOptions = {},
): SeedRow {
  const worksheet = getWorksheet(worksheetId);
  return buildSeedRow(context, 'journalEntries', id, {
    date: context.today,
    kind: worksheetId === CHAIN_WORKSHEET_ID ? 'chainAnalysis' : 'freeText',
    title: worksheet.title,
    mood: null,
    worksheetId,
    ...buildAnswerFields(worksheet, answers),
    ...fields,
  });
}

/** Returns homework that was set a week ago. By default it is Check the Facts, due in three days. */
export function buildHomeworkRow(
  context: SeedContext,
  id: string,
  fields: Partial<RowFields<'homeworkItems'>> = {},
): SeedRow {
  return buildSeedRow(context, 'homeworkItems', id, {
    date: addDays(context.today, -7),
    kind: 'worksheet',
    contentId: 'check-the-facts',
    title: 'Check the Facts',
    dueDate: addDays(context.today, 3),
    completedDate: null,
    journalEntryId: null,
    ...fields,
  });
}

/** Returns open homework, two finished worksheets and a chain. */
export function buildSamplePracticeRows(context: SeedContext): SeedRow[] {
  return [
    buildHomeworkRow(context, 'homework'),
    buildWorksheetRow(context, 'dear-man', { date: addDays(context.today, -2) }),
    buildWorksheetRow(context, CHAIN_WORKSHEET_ID, { date: addDays(context.today, -6) }),
    buildWorksheetRow(context, 'pros-and-cons', { date: addDays(context.today, -12) }),
  ];
}
