import {
  getMaxTotal,
  getSeverityBand,
  listAssessmentQuestions,
  type Assessment,
  type AssessmentResponse,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, TextButton } from '@/components/ui';
import { getAssessment } from '@content/assessmentCatalogue';
import { joinDetails } from '../grantText';
import { EntryHeading } from './EntryHeading';
import { ValueList, type LabeledValue } from './ValueList';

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

export function SharedAssessment({ response }: { response: AssessmentResponse }): ReactElement {
  const { t } = useTranslation('sharing');
  const [isExpanded, setIsExpanded] = useState(false);
  const assessment = getAssessment(response.assessmentId);
  const score = t('preview.score', {
    total: response.total,
    maxTotal: getMaxTotal(assessment),
    label: getSeverityBand(assessment, response.total).label,
  });

  return (
    <Card>
      <EntryHeading
        date={response.date}
        title={joinDetails([assessment.code, assessment.topic])}
        badge={<Badge label={score} />}
      />
      <TextButton
        label={isExpanded ? t('preview.hideAnswers') : t('preview.showAnswers')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <ValueList tone="info" values={describeAnswers(assessment, response)} />}
    </Card>
  );
}
