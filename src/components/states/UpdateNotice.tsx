import {
  getRowName,
  isLiveRow,
  isSupportedRow,
  type CollectionName,
  type DateRange,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@/store';
import { listLoadedRows } from '@/sync';
import { Notice } from '../ui';

interface UpdateNoticeProps {
  collections: readonly CollectionName[];
  /** Limits the dated collections. */
  range?: DateRange;
}

/** Names the loaded rows that a later release wrote, which the row hooks leave out. */
export function UpdateNotice({ collections, range }: UpdateNoticeProps): ReactElement | null {
  const { t } = useTranslation('common');
  const rows = useAppSelector(
    ({ account }) =>
      collections
        .filter((collection) => account.unsupportedCollections.includes(collection))
        .flatMap((collection) =>
          listLoadedRows(account, collection, range).filter(
            (row) => isLiveRow(row) && !isSupportedRow(collection, row),
          ),
        ),
    shallowEqual,
  );
  if (rows.length === 0) return null;

  const names = [...new Set(rows.map(getRowName))];
  return (
    <Notice
      icon="arrow-up-circle-outline"
      title={t('update.title')}
      message={
        names.includes(undefined)
          ? t('update.unnamed', { count: rows.length })
          : t('update.named', { names: names.map((name) => `“${name}”`).join(', ') })
      }
    />
  );
}
