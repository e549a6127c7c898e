import type { Assessment, AssessmentItem, SeverityBand } from './catalog';

export interface AssessmentScore {
  total: number;
  severity: string;
  hasRiskFlag: boolean;
}

/** `answers` holds the values of the scored items. Throws `RangeError` for a wrong count or value. */
export function scoreAssessment(assessment: Assessment, answers: number[]): AssessmentScore {
  const { code, items } = assessment;
  if (answers.length !== items.length) {
    throw new RangeError(
      `answers must have ${items.length} values for ${code}, received ${answers.length}`,
    );
  }
  items.forEach(({ values }, index) => {
    if (!values.some((value) => value === answers[index])) {
      throw new RangeError(
        `answers[${index}] must be one of ${values.join(', ')}, received ${answers[index]}`,
      );
    }
  });

  const total = answers.reduce((sum, answer) => sum + answer, 0);
  return {
    total,
    severity: getSeverityBand(assessment, total).severity,
    hasRiskFlag: hasRiskAnswer(assessment, answers),
  };
}

export function getSeverityBand({ bands }: Assessment, total: number): SeverityBand {
  const band = bands.filter(({ minTotal }) => total >= minTotal).pop();
  if (!band) throw new RangeError(`total must be at least 0, received ${total}`);
  return band;
}

export function getMaxTotal({ items }: Assessment): number {
  return items.reduce((sum, { values }) => sum + Math.max(...values), 0);
}

/** `answers` can be incomplete, so that help is offered before the questionnaire is finished. */
export function hasRiskAnswer({ riskItemIndex }: Assessment, answers: readonly number[]): boolean {
  return riskItemIndex !== null && (answers[riskItemIndex] ?? 0) > 0;
}

/** Returns the scored items, then the difficulty question if a scored answer is above 0. */
export function listAssessmentQuestions(
  { items, difficultyItem }: Assessment,
  answers: readonly number[],
): AssessmentItem[] {
  const hasSymptom = answers.slice(0, items.length).some((answer) => answer > 0);
  return difficultyItem && hasSymptom ? [...items, difficultyItem] : items;
}
