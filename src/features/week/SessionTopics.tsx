import type { CardTable } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Separated } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { formatDate } from '@/i18n';
import { spacing } from '@/theme';

/** Links each day with an "acted" answer to a chain analysis of its first such target. */
export function SessionTopics({ table }: { table: CardTable }): ReactElement | null {
  const { t } = useTranslation('week');
  const navigation = useAppNavigation();
  const topics = table.dates.flatMap((date, dayIndex) => {
    const target = table.targets.find(({ acted }) => acted[dayIndex]);
    return target ? [{ date, behavior: target.label }] : [];
  });

  if (topics.length === 0) return null;
  return (
    <Card title={t('session.title')} style={{ gap: 0, paddingBottom: spacing.sm }}>
      <Separated>
        {topics.map((topic) => (
          <ListRow
            key={topic.date}
            icon="git-commit-outline"
            tone="accent"
            title={t('session.actedDay', { weekday: formatDate(topic.date, 'weekday') })}
            subtitle={t('session.openChainAnalysis')}
            onPress={() => navigation.navigate('ChainAnalysis', topic)}
          />
        ))}
      </Separated>
    </Card>
  );
}
