import {
  assembleCards,
  assembleDeletedCards,
  CARD_COLLECTIONS,
  getOpenCardDate,
  type CardRows,
  type DiaryCard,
} from '@midpath/core';
import type { Clock } from '@/services/device/DeviceServices';
import { listUndatedRows } from '@/sync';
import type { RootState } from './createAppStore';
import { selectRow, selectRowsInRange } from './rowSelectors';

function selectCardRows(state: RootState, date: string): CardRows {
  return selectRowsInRange(state, CARD_COLLECTIONS, { startDate: date, endDate: date });
}

export function selectCard(state: RootState, date: string): DiaryCard | undefined {
  return assembleCards(selectCardRows(state, date))[0];
}

export function selectNote(state: RootState, date: string): string {
  return selectRow(state, 'diaryEntries', date)?.note ?? '';
}

export function selectDeletedCard(state: RootState, date: string): DiaryCard | undefined {
  return assembleDeletedCards(selectCardRows(state, date))[0];
}

export function selectOpenCardDate(
  state: RootState,
  clock: Clock,
  { isReminderTap = false } = {},
): string {
  return getOpenCardDate({
    now: clock.getNow(),
    timeZone: clock.getTimeZone(),
    findEntry: (date) => selectRow(state, 'diaryEntries', date),
    reminders: listUndatedRows(state.account, 'reminders'),
    isReminderTap,
  });
}
