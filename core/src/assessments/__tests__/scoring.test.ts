import { getAssessment } from '@content/assessmentCatalogue';
import { listAssessmentQuestions, scoreAssessment } from '../scoring';

const PHQ9 = getAssessment('phq-9');

/** Spreads `total` over the items as evenly as possible. */
function buildAnswers({ items }, total) {
  return items.map((_, index) => Math.floor((total + index) / items.length));
}

describe('scoreAssessment', () => {
  it.each([
    ['phq-9', 0, 4, 'minimal'],
    ['phq-9', 5, 9, 'mild'],
    ['phq-9', 10, 14, 'moderate'],
    ['phq-9', 15, 19, 'moderately severe'],
    ['phq-9', 20, 27, 'severe'],
    ['gad-7', 0, 4, 'minimal'],
    ['gad-7', 5, 9, 'mild'],
    ['gad-7', 10, 14, 'moderate'],
    ['gad-7', 15, 21, 'severe'],
    ['pcl-5', 0, 30, 'below threshold'],
    ['pcl-5', 31, 80, 'at or above threshold'],
  ])('rates %s totals from %i to %i as %s', (assessmentId, minTotal, maxTotal, severity) => {
    const assessment = getAssessment(assessmentId);

    for (const total of [minTotal, maxTotal])
      expect(scoreAssessment(assessment, buildAnswers(assessment, total))).toMatchObject({
        total,
        severity,
      });
  });

  it('flags any answer above 0 to PHQ-9 item 9, whatever the total', () => {
    expect(scoreAssessment(PHQ9, [0, 0, 0, 0, 0, 0, 0, 0, 1]).hasRiskFlag).toBe(true);
  });

  it('does not flag a high total when PHQ-9 item 9 is 0', () => {
    expect(scoreAssessment(PHQ9, [3, 3, 3, 3, 3, 3, 3, 3, 0]).hasRiskFlag).toBe(false);
  });

  it('does not flag item 9 of another instrument', () => {
    expect(scoreAssessment(getAssessment('pcl-5'), Array(20).fill(4)).hasRiskFlag).toBe(false);
  });

  it.each([0, 8, 10])('throws for %i answers to nine items', (answerCount) => {
    expect(() => scoreAssessment(PHQ9, Array(answerCount).fill(1))).toThrow(
      'answers must have 9 values',
    );
  });

  it.each([-1, 4, 1.5, NaN, null, undefined, '1'])('throws for the answer %p', (answer) => {
    expect(() => scoreAssessment(PHQ9, [0, 0, answer, 0, 0, 0, 0, 0, 0])).toThrow(
      'answers[2] must be one of 0, 1, 2, 3',
    );
  });
});

describe('listAssessmentQuestions', () => {
  it('ends with the difficulty question when a problem was reported', () => {
    expect(listAssessmentQuestions(PHQ9, [0, 1]).at(-1)).toBe(PHQ9.difficultyItem);
  });

  it('has only the scored items when no problem was reported', () => {
    expect(listAssessmentQuestions(PHQ9, Array(9).fill(0))).toEqual(PHQ9.items);
  });
});
