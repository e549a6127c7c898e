import { getEntryItemId, isEqualValue, MAX_TARGET_RATING, type TargetItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, HStack, RatingScale, Separated, Text, VStack } from '@/components/ui';
import { useSaveAnswer } from '@/hooks';
import { selectRow, useAppSelector } from '@/store';
import { selectTargetItems, type CardDay } from '../selectors';
import { StarterSection } from './StarterSection';

export function TargetsSection(day: CardDay): ReactElement {
  const { t } = useTranslation('today');
  const targets = useAppSelector((state) => selectTargetItems(state, day), isEqualValue);
  if (targets.length === 0) {
    return <StarterSection section="targets" />;
  }
  return (
    <Card title={t('targets.title')} accessory={t('targets.scale')}>
      <Separated>
        {targets.map((target) => (
          <TargetRow key={target.id} date={day.date} target={target} />
        ))}
      </Separated>
    </Card>
  );
}

function TargetRow({ date, target }: { date: string; target: TargetItem }): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const saveAnswer = useSaveAnswer(date);
  const rowId = getEntryItemId(date, target.id);
  const rating = useAppSelector((state) => selectRow(state, 'entryTargets', rowId)?.rating ?? null);
  const acted = useAppSelector((state) => selectRow(state, 'entryTargets', rowId)?.acted ?? null);
  const { label } = target;

  function renderActedChip(value: boolean): ReactElement {
    return (
      <Chip
        role="radio"
        label={value ? t('common:yes') : t('common:no')}
        aria-label={t(value ? 'targets.actedYes' : 'targets.actedNo', { label })}
        isSelected={acted === value}
        onPress={() =>
          saveAnswer({ type: 'target', target, changes: { acted: acted === value ? null : value } })
        }
      />
    );
  }

  return (
    <VStack gap="sm">
      <HStack justify="space-between" gap="sm" wrap>
        <Text>{label}</Text>
        {target.kind === 'behaviour' && (
          <HStack gap="sm">
            <Text variant="caption" tone="secondary">
              {t('targets.acted')}
            </Text>
            {renderActedChip(false)}
            {renderActedChip(true)}
          </HStack>
        )}
      </HStack>
      <RatingScale
        label={label}
        tone="accent"
        maxRating={MAX_TARGET_RATING}
        value={rating}
        getRatingLabel={(value) => t('targets.rating', { label, rating: value })}
        onChange={(value) => saveAnswer({ type: 'target', target, changes: { rating: value } })}
      />
    </VStack>
  );
}
