import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/ui';
import { formatCount } from '@/i18n';

/** A file can have thousands of names or skipped rows, so they are drawn `pageSize` at a time. */
export function usePagedItems<Item>(
  items: readonly Item[],
  pageSize: number,
): { visibleItems: Item[]; moreButton: ReactNode } {
  const { t } = useTranslation('dataImport');
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return {
    visibleItems: items.slice(0, visibleCount),
    moreButton: items.length > visibleCount && (
      <TextButton
        label={t('showMore', { total: formatCount(items.length - visibleCount) })}
        onPress={() => setVisibleCount(visibleCount + pageSize)}
      />
    ),
  };
}
