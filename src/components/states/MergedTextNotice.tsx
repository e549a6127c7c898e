import type { ReactElement } from 'react';
import { i18n } from '@/i18n';
import { selectRow, useAppSelector } from '@/store';
import { Notice } from '../ui';

/** Says that a note or a journal entry has two phones' texts, until it is next edited. */
export function MergedTextNotice({
  collection,
  id,
}: {
  collection: 'diaryEntries' | 'journalEntries';
  id: string;
}): ReactElement | null {
  const hasMergedText = useAppSelector((state) => selectRow(state, collection, id)?.hasMergedText);
  return hasMergedText ? <Notice icon="git-merge-outline" message={i18n.t('mergedText')} /> : null;
}
