import type { TargetItem } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Text, VStack } from '@/components/ui';
import { useToast } from '@/hooks';
import { useAppSelector } from '@/store';
import { spacing } from '@/theme';
import { YesNoRow } from '../fields/YesNoRow';
import { selectTargetAnswer } from '../selectors';
import { BehaviorRow } from './BehaviorRow';
import { useReplaceAnswers } from './useReplaceAnswers';

/** "Acted on any?" No answers every unanswered behavior, and Yes lists them to be answered one by one. */
export function ActedQuestion({
  date,
  behaviors,
}: {
  date: string;
  behaviors: TargetItem[];
}): ReactElement {
  const { t } = useTranslation('today');
  const showToast = useToast();
  const replaceAnswers = useReplaceAnswers(date);
  const [isListOpen, setIsListOpen] = useState(false);
  const answers = useAppSelector(
    (state) => behaviors.map(({ id }) => selectTargetAnswer(state, date, id)?.acted ?? null),
    shallowEqual,
  );
  const actedBehavior = behaviors[answers.indexOf(true)];
  const showsList = isListOpen || actedBehavior !== undefined;
  const answerWithoutList = answers.every((acted) => acted === false) ? false : null;

  function handleChange(answer: boolean | null): void {
    setIsListOpen(answer === true);
    if (answer === true) return;
    if (actedBehavior)
      showToast({ message: t('acted.stillActed', { label: actedBehavior.label }) });
    if (answer === false) void replaceAnswers(behaviors, { field: 'acted', from: null, to: false });
    else if (!showsList) void replaceAnswers(behaviors, { field: 'acted', from: false, to: null });
  }

  return (
    <VStack>
      <YesNoRow
        label={t('acted.question')}
        yesLabel={t('acted.anyYes')}
        noLabel={t('acted.anyNo')}
        value={showsList || answerWithoutList}
        onChange={handleChange}
      />
      {showsList && (
        <>
          <Text variant="overline" tone="secondary" style={{ marginTop: spacing.sm }}>
            {t('acted.which')}
          </Text>
          {behaviors.map((target) => (
            <BehaviorRow
              key={target.id}
              date={date}
              target={target}
              onAnswer={() => setIsListOpen(true)}
            />
          ))}
        </>
      )}
    </VStack>
  );
}
