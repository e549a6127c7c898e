import { isLiveRow, type CardTable, type DateRange } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Separated } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { formatDate } from '@/i18n';
import { useRowsInRange } from '@/store';
import { spacing } from '@/theme';

const COLLECTIONS = ['journalEntries'] as const;

/** Links each day with an "acted" answer to its chain analysis, or to a new one of its first such target. */
export function SessionTopics({
  table,
  range,
}: {
  table: CardTable;
  range: DateRange;
}): ReactElement | null {
  const { t } = useTranslation('week');
  const navigation = useAppNavigation();
  const chainAnalyses = useRowsInRange(COLLECTIONS, range).rows.journalEntries.filter(
    (entry) => entry.kind === 'chainAnalysis' && isLiveRow(entry),
  );
  const topics = table.dates.flatMap((date, dayIndex) => {
    const target = table.targets.find(({ acted }) => acted[dayIndex]);
    const entryId = chainAnalyses.find((entry) => entry.date === date)?.id;
    return target ? [{ date, target: { id: target.targetId, label: target.label }, entryId }] : [];
  });

  if (topics.length === 0) return null;
  return (
    <Card title={t('session.title')} style={{ gap: 0, paddingBottom: spacing.sm }}>
      <Separated>
        {topics.map(({ date, target, entryId }) => (
          <ListRow
            key={date}
            icon="git-commit-outline"
            tone="accent"
            title={t('session.actedDay', { weekday: formatDate(date, 'weekday') })}
            subtitle={entryId ? t('session.openChainAnalysis') : t('session.startChainAnalysis')}
            onPress={() =>
              entryId
                ? navigation.navigate('JournalEditor', { date, entryId })
                : navigation.navigate('ChainAnalysis', { date, target })
            }
          />
        ))}
      </Separated>
    </Card>
  );
}
