import {
  getMaxTotal,
  getSeverityBand,
  listAssessmentQuestions,
  type Assessment,
  type AssessmentResponse,
} from '@midpath/core';
import { formatDateWithContext, i18n } from '@/i18n';
import { getAssessment } from '@content/assessmentCatalogue';
import { joinDetails } from '../grantText';
import type { EntryPreview, LabeledValue, PreviewContext } from './EntryPreview';

const t = i18n.getFixedT(null, 'sharingPreview');

function describeAnswers(
  assessment: Assessment,
  { answers, difficulty }: AssessmentResponse,
): LabeledValue[] {
  return listAssessmentQuestions(assessment, answers).map(({ prompt, options, values }, index) => {
    const answer = answers[index] ?? difficulty;
    const details = options[values.findIndex((value) => value === answer)];
    // The difficulty question comes last, and has no score.
    return { label: prompt, details, value: String(answers[index] ?? '') };
  });
}

export function describeAssessment(
  response: AssessmentResponse,
  context: PreviewContext,
): EntryPreview {
  const { total, assignedBy, completedAt } = response;
  const assessment = getAssessment(response.assessmentId);
  return {
    overline: formatDateWithContext(response.date, context.today),
    title: joinDetails([assessment.code, assessment.topic]),
    badge: t('score', {
      total,
      maxTotal: getMaxTotal(assessment),
      label: getSeverityBand(assessment, total).label,
    }),
    sections: [{ tone: 'info', values: describeAnswers(assessment, response) }],
    isCollapsible: true,
    texts: [],
    footnote: joinDetails([
      t('savedAt', { instant: context.formatInstant(completedAt) }),
      assignedBy !== null && t('assignedBy', { name: context.getProviderName(assignedBy) }),
    ]),
  };
}
