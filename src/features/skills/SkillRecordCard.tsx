import { countSkillDays, getRangeEndingOn } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ProportionBar, Text, TextButton, VStack } from '@/components/ui';
import { useToday } from '@/hooks';
import { useCardsInRange } from '@/store';

/** A fixed range keeps the page equally fast however long the history is. */
const RECORD_DAY_COUNT = 90;

const PLACEHOLDER_BY_STATUS = {
  loading: 'record.loading',
  restoring: 'record.loading',
  failed: 'record.failed',
  ready: 'record.unused',
} as const;

export function SkillRecordCard({ skillId }: { skillId: string }): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const { cards, status, retry } = useCardsInRange(getRangeEndingOn(useToday(), RECORD_DAY_COUNT));
  const { usedDayCount, helpedDayCount } = countSkillDays(cards, skillId);
  const hasRecord = status === 'ready' && usedDayCount > 0;

  return (
    <Card>
      <VStack gap="xs">
        <Text variant="overline" tone="secondary">
          {t('record.title', { dayCount: RECORD_DAY_COUNT })}
        </Text>
        {hasRecord ? (
          <Text variant="heading">
            {t('record.summary', { count: usedDayCount, helpedDayCount })}
          </Text>
        ) : (
          <Text tone="secondary">{t(PLACEHOLDER_BY_STATUS[status])}</Text>
        )}
      </VStack>
      {hasRecord && (
        <ProportionBar
          tone="success"
          label={t('record.bar')}
          proportion={helpedDayCount / usedDayCount}
        />
      )}
      {status === 'failed' && <TextButton label={t('common:retry')} onPress={retry} />}
    </Card>
  );
}
