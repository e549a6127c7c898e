import {
  ALL_DATES,
  getEntrySummary,
  getRangeEndingOn,
  isLiveRow,
  sortJournalEntries,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/states';
import { Button, ListRow, RowGroup, SectionHeader, Text } from '@/components/ui';
import { useAppNavigation, useMayHaveEarlierRows, useRefresh, useToday } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import { useRowsInRange } from '@/store';
import { listSkillWorksheets } from '@content/worksheets';

const COLLECTIONS = ['journalEntries'] as const;
const RECENT_DAY_COUNT = 90;
const RECENT_RESULT_COUNT = 3;

/** The user's finished worksheets for a skill. Months before the last three load only on request. */
export function SkillResults({ skillId }: { skillId: string }): ReactElement | null {
  const worksheetIds = listSkillWorksheets(skillId).map(({ id }) => id);
  return worksheetIds.length > 0 ? <ResultList worksheetIds={worksheetIds} /> : null;
}

function ResultList({ worksheetIds }: { worksheetIds: string[] }): ReactElement {
  const { t } = useTranslation('worksheets');
  const navigation = useAppNavigation();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const recentRange = getRangeEndingOn(today, RECENT_DAY_COUNT);
  const { rows, ...load } = useRowsInRange(COLLECTIONS, isExpanded ? ALL_DATES : recentRange);
  const mayHaveEarlierEntries = useMayHaveEarlierRows('journalEntries', recentRange);
  const entries = sortJournalEntries(
    rows.journalEntries.filter(
      (entry) => isLiveRow(entry) && worksheetIds.includes(entry.worksheetId ?? ''),
    ),
  );
  const hasMoreResults = entries.length > RECENT_RESULT_COUNT;
  useRefresh(COLLECTIONS);

  return (
    <>
      {entries.length > 0 && (
        <>
          <SectionHeader title={t('skillResults.title')} />
          <RowGroup>
            {entries.slice(0, isExpanded ? undefined : RECENT_RESULT_COUNT).map((entry) => (
              <ListRow
                key={entry.id}
                icon="reader-outline"
                tone="success"
                title={formatDateWithContext(entry.date, today)}
                subtitle={getEntrySummary(entry)}
                onPress={() =>
                  navigation.navigate('WorksheetResult', { entryId: entry.id, date: entry.date })
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {isExpanded && (
        <LoadState load={load} skeletonHeights={[64]}>
          {entries.length === 0 && (
            <Text variant="caption" tone="secondary" align="center">
              {t('skillResults.none')}
            </Text>
          )}
        </LoadState>
      )}
      {!isExpanded && (hasMoreResults || mayHaveEarlierEntries) && (
        <Button
          isCompact
          variant="plain"
          tone="info"
          label={hasMoreResults ? t('skillResults.showAll') : t('skillResults.showEarlier')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
