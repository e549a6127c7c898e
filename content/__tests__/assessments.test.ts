import { ASSESSMENT_IDS, assessmentSchema, getMaxTotal } from '@midpath/core';
import { ASSESSMENTS, getAssessment } from '../assessmentCatalogue';

it('has one assessment for each id', () => {
  expect(ASSESSMENTS.map(({ id }) => id)).toEqual(ASSESSMENT_IDS);
});

it.each(ASSESSMENTS)('$code matches the schema', (assessment) => {
  expect(() => assessmentSchema.validateSync(assessment, { strict: true })).not.toThrow();
});

it.each(ASSESSMENTS)('$code values its options from 0 upwards', ({ items }) => {
  for (const { options, values } of items) expect(values).toEqual([...options.keys()]);
});

it.each([
  ['phq-9', 9, 27],
  ['gad-7', 7, 21],
  ['pcl-5', 20, 80],
])('%s has %i items and a maximum total of %i', (assessmentId, itemCount, maxTotal) => {
  const assessment = getAssessment(assessmentId);

  expect(assessment.items).toHaveLength(itemCount);
  expect(getMaxTotal(assessment)).toBe(maxTotal);
});
