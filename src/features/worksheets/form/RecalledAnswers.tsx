import {
  listAnswerItems,
  listChosenOptions,
  pickFinalAnswers,
  type Worksheet,
  type WorksheetAnswers,
  type WorksheetStep,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { Card, Text, VStack } from '@/components/ui';
import { AnswerText } from '../blocks/AnswerText';

interface RecalledAnswersProps {
  worksheet: Worksheet;
  step: WorksheetStep;
  answers: WorksheetAnswers;
}

/** The earlier answers that `step` builds on, each with its option's note for this step. */
export function RecalledAnswers({
  worksheet,
  step,
  answers,
}: RecalledAnswersProps): ReactElement | null {
  const finalAnswers = pickFinalAnswers(worksheet, answers);
  const recalledSteps = (step.recallStepIds ?? [])
    .filter((stepId) => stepId in finalAnswers)
    .flatMap((stepId) => worksheet.steps.filter(({ id }) => id === stepId));
  if (recalledSteps.length === 0) return null;

  return (
    <Card>
      {recalledSteps.map((recalledStep) => {
        const answer = finalAnswers[recalledStep.id];
        const [option] = listChosenOptions(recalledStep, answer);
        const note = step.noteName && option?.notes?.[step.noteName];
        return (
          <VStack key={recalledStep.id} gap="xs">
            {listAnswerItems(recalledStep, answer).map((item, index) => (
              <AnswerText key={index} item={item} hasQuotationMarks />
            ))}
            {note && (
              <Text variant="label" font="regular" tone="secondary">
                {note}
              </Text>
            )}
          </VStack>
        );
      })}
    </Card>
  );
}
