import {
  assembleCards,
  assembleDeletedCards,
  CARD_COLLECTIONS,
  type CardRows,
  type DiaryCard,
} from '@midpath/core';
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
