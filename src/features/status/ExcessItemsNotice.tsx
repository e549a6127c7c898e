import { buildDeleteEdit, ITEM_SECTIONS, type UnmergedText } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useSaveEdits } from '@/hooks';

export function isExcessItem({ source }: UnmergedText): boolean {
  return ITEM_SECTIONS.some((section) => section === source);
}

/** Names the starter items that were left off the card, because another phone had used the allowance. */
export function ExcessItemsNotice({ rows }: { rows: UnmergedText[] }): ReactElement {
  const { t } = useTranslation('status');
  const saveEdits = useSaveEdits();
  const labels = rows.map(({ text }) => text).join(', ');

  function dismissNotice(): void {
    void saveEdits(rows.map((row) => buildDeleteEdit('unmergedTexts', row)));
  }

  return (
    <Notice
      isBanner
      title={t('excessItems.title', { count: rows.length })}
      message={t('excessItems.message', { labels })}
      actions={[{ label: t('excessItems.dismiss'), onPress: dismissNotice }]}
    />
  );
}
