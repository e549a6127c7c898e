import type { TargetItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, TextButton } from '@/components/ui';
import { useToast } from '@/hooks';
import { useAppSelector } from '@/store';
import { selectTargetAnswer } from '../selectors';
import { useReplaceAnswers } from './useReplaceAnswers';

interface RestAreZeroButtonProps {
  date: string;
  groupName: string;
  targets: readonly TargetItem[];
}

export function RestAreZeroButton({
  date,
  groupName,
  targets,
}: RestAreZeroButtonProps): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const showToast = useToast();
  const replaceAnswers = useReplaceAnswers(date);
  const hasBlanks = useAppSelector((state) =>
    targets.some(({ id }) => (selectTargetAnswer(state, date, id)?.rating ?? null) === null),
  );

  async function fillBlanks(): Promise<void> {
    const filledTargets = await replaceAnswers(targets, { field: 'rating', from: null, to: 0 });
    if (filledTargets.length === 0) return;
    showToast({
      message: t('targets.zeroed', { count: filledTargets.length }),
      action: {
        label: t('common:undo'),
        onPress: () => replaceAnswers(filledTargets, { field: 'rating', from: 0, to: null }),
      },
    });
  }

  if (!hasBlanks) {
    // The invisible label keeps a wrapped header's height, so the last rating does not move the rows.
    return (
      <Text aria-hidden variant="label" font="semibold" style={{ opacity: 0 }}>
        {t('targets.restAreZero')}
      </Text>
    );
  }
  return (
    <TextButton
      label={t('targets.restAreZero')}
      aria-label={t('targets.restAreZeroLabel', { group: groupName })}
      onPress={fillBlanks}
    />
  );
}
