import type { SkillRecord } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, ProportionBar, Text, VStack } from '@/components/ui';
import type { Load } from '@/store';
import { RECORD_DAY_COUNT } from '../useSkillRecords';

interface SkillRecordCardProps {
  record: SkillRecord;
  load: Load;
}

export function SkillRecordCard({ record, load }: SkillRecordCardProps): ReactElement | null {
  const { t } = useTranslation(['skills', 'common']);
  const { usedDayCount, helpedDayCount } = record;
  const title = t('record.title', { dayCount: RECORD_DAY_COUNT });

  if (load.status === 'failed') {
    const retryAction = { label: t('common:retry'), onPress: load.retry };
    return <Notice title={title} message={t('record.failed')} actions={[retryAction]} />;
  }
  if (usedDayCount === 0) return null;
  return (
    <Card>
      <VStack gap="xs">
        <Text variant="overline" tone="secondary">
          {title}
        </Text>
        <Text variant="heading">
          {t('record.summary', { count: usedDayCount, helpedDayCount })}
        </Text>
      </VStack>
      <ProportionBar
        tone="success"
        label={t('record.bar')}
        proportion={helpedDayCount / usedDayCount}
      />
    </Card>
  );
}
