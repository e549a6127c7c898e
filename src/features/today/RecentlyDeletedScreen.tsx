import {
  ALL_DATES,
  buildCardRestoreEdits,
  buildRestoreEdit,
  CARD_COLLECTIONS,
  countRestoreDaysLeft,
  type DiaryEntry,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { Button, EmptyState, ListRow, Notice, RowGroup } from '@/components/ui';
import { useRefresh, useRequest, useSaveEdits, useToast, useToday } from '@/hooks';
import { formatDate, formatDateWithContext, getRequestErrorMessage } from '@/i18n';
import { selectDeletedCard, useAccount, useAppStore, useRowsInRange } from '@/store';

const COLLECTIONS = ['diaryEntries'] as const;

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation('today');
  const today = useToday();
  const account = useAccount();
  const store = useAppStore();
  const now = account.getServerNow();
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  useRefresh(CARD_COLLECTIONS);
  // A card of any date can have been deleted recently.
  const { rows, ...load } = useRowsInRange(COLLECTIONS, ALL_DATES);
  const entries = rows.diaryEntries
    .filter((entry) => countRestoreDaysLeft(entry, now) > 0)
    .sort((left, right) => (left.date < right.date ? 1 : -1));

  const restore = useRequest(async (entry: DiaryEntry) => {
    await account.loadRowsInRange(CARD_COLLECTIONS, { startDate: entry.date, endDate: entry.date });
    const card = selectDeletedCard(store.getState(), entry.date);
    const edits = card ? buildCardRestoreEdits(card) : [buildRestoreEdit('diaryEntries', entry)];
    if (await saveEdits(edits)) showToast({ message: t('deleted.restored') });
  });

  return (
    <StackScreen title={t('recentlyDeleted.title')} subtitle={t('recentlyDeleted.subtitle')}>
      {restore.error && <Notice tone="danger" message={getRequestErrorMessage(restore.error)} />}
      {entries.length > 0 && (
        <RowGroup>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              title={formatDateWithContext(entry.date, today)}
              subtitle={t('recentlyDeleted.daysLeft', { count: countRestoreDaysLeft(entry, now) })}
              trailing={
                <Button
                  isCompact
                  variant="tinted"
                  tone="info"
                  label={t('deleted.restore')}
                  aria-label={t('deleted.restoreDate', { date: formatDate(entry.date, 'long') })}
                  onPress={() => restore.run(entry)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <LoadState load={load} skeletonHeights={[76, 76]}>
        {entries.length === 0 && (
          <EmptyState
            icon="time-outline"
            palette="sky"
            title={t('recentlyDeleted.emptyTitle')}
            message={t('recentlyDeleted.emptyMessage')}
          />
        )}
      </LoadState>
    </StackScreen>
  );
}
