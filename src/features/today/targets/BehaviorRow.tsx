import type { TargetItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Separator, Text, VStack } from '@/components/ui';
import { useSaveAnswer } from '@/hooks';
import { useAppSelector } from '@/store';
import { createStyleHook, radii, spacing } from '@/theme';
import { findBuiltInTarget } from '@content/cardItems';
import { StepperRow } from '../fields/StepperRow';
import { YesNoRow } from '../fields/YesNoRow';
import { ChainAnalysisRow } from '../help/ChainAnalysisRow';
import { selectTargetAnswer } from '../selectors';

interface BehaviorProps {
  date: string;
  target: TargetItem;
}

export function BehaviorRow({
  date,
  target,
  onAnswer,
}: BehaviorProps & { onAnswer: () => void }): ReactElement {
  const { t } = useTranslation('today');
  const saveAnswer = useSaveAnswer(date);
  const acted = useAppSelector(
    (state) => selectTargetAnswer(state, date, target.id)?.acted ?? null,
  );
  const { label } = target;

  function saveActed(answer: boolean | null): void {
    onAnswer();
    void saveAnswer({ type: 'target', target, changes: { acted: answer, count: null } });
  }

  return (
    <>
      <YesNoRow
        label={label}
        yesLabel={t('acted.yes', { label })}
        noLabel={t('acted.no', { label })}
        value={acted}
        onChange={saveActed}
      />
      {acted && <ActedDetails date={date} target={target} />}
    </>
  );
}

function ActedDetails({ date, target }: BehaviorProps): ReactElement {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const saveAnswer = useSaveAnswer(date);
  const count = useAppSelector(
    (state) => selectTargetAnswer(state, date, target.id)?.count ?? null,
  );
  const countsDrinks = findBuiltInTarget(target)?.id === 'alcohol-or-drugs';
  return (
    <VStack gap="xs" style={styles.details}>
      <StepperRow
        title={t('acted.count')}
        caption={
          <Text variant="caption" tone="secondary">
            {t(countsDrinks ? 'acted.drinkCountHint' : 'acted.countHint')}
          </Text>
        }
        itemLabel={target.label}
        fieldLabel={t('acted.countLabel', { label: target.label })}
        quantity="count"
        value={count}
        onChange={(value) => saveAnswer({ type: 'target', target, changes: { count: value } })}
      />
      <Separator />
      <ChainAnalysisRow date={date} target={target} />
    </VStack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  details: {
    marginVertical: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.separator,
  },
}));
