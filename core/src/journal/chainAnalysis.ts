import { convertTextToHtml } from './html';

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
