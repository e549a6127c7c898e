import { isLiveRow } from '../rows/row';
import { normalizeText } from '../text';
import type { WorksheetAnswer } from '../worksheets/answers';
import type { Worksheet } from '../worksheets/definition';
import {
  createWorksheetDraft,
  type WorksheetDraft,
  type WorksheetSubject,
} from '../worksheets/drafts';
import { listTypedTexts, splitLines } from '../worksheets/steps';
import { convertHtmlToText } from './html';
import type { JournalEntry } from './schemas';

export interface ChainReference {
  date: string;
  target: WorksheetSubject;
}

/** Derived, so that two phones cannot make two chains for one target and day. */
export function getChainEntryId({ date, target }: ChainReference): string {
  return `chain_${date}_${target.id}`;
}

/** A chain of release 1.0 names its target only in its text. */
function containsTargetLabel(text: string, target: WorksheetSubject): boolean {
  return normalizeText(text).includes(normalizeText(target.label));
}

/** Returns the live chain for `target` on `date`. */
export function findChainEntry(
  entries: readonly JournalEntry[],
  { date, target }: ChainReference,
): JournalEntry | undefined {
  const chains = entries.filter(
    (entry) => entry.kind === 'chainAnalysis' && entry.date === date && isLiveRow(entry),
  );
  return (
    chains.find(({ targetId }) => targetId === target.id) ??
    chains.find(
      ({ worksheetId, body }) =>
        worksheetId === null && containsTargetLabel(convertHtmlToText(body), target),
    )
  );
}

export function isChainDraftForTarget(draft: WorksheetDraft, target: WorksheetSubject): boolean {
  return draft.subject
    ? draft.subject.id === target.id
    : containsTargetLabel(listTypedTexts(draft.answers.behavior).join(), target);
}

/** A draft of release 1.0, where every answer was text. Its step ids are still in the worksheet. */
export interface TextChainDraft {
  kind: 'chainAnalysis';
  entryId: string;
  date: string;
  step: string;
  answers: Record<string, string>;
}

function convertTextAnswer(stepId: string, text: string): WorksheetAnswer {
  if (stepId !== 'links') return { type: 'text', text };
  const links = splitLines(text).map((line, index) => ({
    id: `line-${index}`,
    kind: null,
    text: line,
    skill: null,
  }));
  return { type: 'links', links };
}

export function migrateChainDraft(
  worksheet: Worksheet,
  { entryId, date, step, answers }: TextChainDraft,
): WorksheetDraft {
  const answerEntries = Object.entries(answers).map(([stepId, text]) => [
    stepId,
    convertTextAnswer(stepId, text),
  ]);
  return createWorksheetDraft(worksheet, {
    entryId,
    date,
    stepId: step,
    answers: Object.fromEntries(answerEntries),
  });
}
