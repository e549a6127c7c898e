import { isLiveRow } from '../rows/row';
import { normalizeText } from '../text';
import type { WorksheetSubject } from '../worksheets/drafts';
import { convertHtmlToText, convertTextToHtml } from './html';
import type { JournalEntry } from './schemas';

export const CHAIN_ANALYSIS_STEPS = [
  'behavior',
  'promptingEvent',
  'vulnerability',
  'links',
  'consequences',
  'skills',
] as const;

export type ChainAnalysisStep = (typeof CHAIN_ANALYSIS_STEPS)[number];
export type ChainAnalysisAnswers = Partial<Record<ChainAnalysisStep, string>>;

/** Returns a journal body with a heading for each answered step. It is empty if no step is answered. */
export function buildChainAnalysisBody(
  answers: ChainAnalysisAnswers,
  getHeading: (step: ChainAnalysisStep) => string,
): string {
  return CHAIN_ANALYSIS_STEPS.map((step) => {
    const answer = answers[step]?.trim();
    return answer ? convertTextToHtml(getHeading(step), 'h3') + convertTextToHtml(answer) : '';
  }).join('');
}

export interface ChainReference {
  date: string;
  target: WorksheetSubject;
}

/** Derived, so that two phones cannot make two chains for one target and day. */
export function getChainEntryId({ date, target }: ChainReference): string {
  return `chain_${date}_${target.id}`;
}

/** Returns the live chain for `target` on `date`. One of release 1.0 names its target only in its text. */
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
        worksheetId === null && namesTarget(convertHtmlToText(body), target),
    )
  );
}

export function namesTarget(text: string, target: WorksheetSubject): boolean {
  return normalizeText(text).includes(normalizeText(target.label));
}
