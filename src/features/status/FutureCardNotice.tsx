import { buildCardCopyEdits, CARD_COLLECTIONS } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useRequest, useSaveEdits, useToast } from '@/hooks';
import { formatDate } from '@/i18n';
import { selectCard, selectRow, useAccount, useAppStore } from '@/store';
import { getOperationCardDate } from './describeOperations';

/** Offers to move a card that the server refused because the phone's date was ahead. */
export function FutureCardNotice({
  futureDate,
  serverToday,
}: {
  futureDate: string;
  serverToday: string;
}): ReactElement {
  const { t } = useTranslation('status');
  const account = useAccount();
  const store = useAppStore();
  const saveEdits = useSaveEdits();
  const showToast = useToast();

  const move = useRequest(async () => {
    await account.loadRowsInRange(CARD_COLLECTIONS, {
      startDate: serverToday,
      endDate: futureDate,
    });
    const state = store.getState();
    const card = selectCard(state, futureDate);
    const edits = card
      ? buildCardCopyEdits(card, serverToday, selectRow(state, 'diaryEntries', serverToday))
      : [];
    if (!edits) return showToast({ message: t('futureCard.notesTooLong') });
    // The copy is durable before the original is dropped.
    if (!(await saveEdits(edits))) return;
    await account.discardOperations((operation) => getOperationCardDate(operation) === futureDate);
    showToast({
      message: t('futureCard.moved', { date: formatDate(serverToday, 'monthDayYear') }),
    });
  });

  return (
    <Notice
      isBanner
      tone="accent"
      icon="calendar-outline"
      title={t('futureCard.title')}
      message={t('futureCard.message', { date: formatDate(futureDate, 'monthDayYear') })}
      actions={[{ label: t('futureCard.move'), onPress: () => move.run() }]}
    />
  );
}
