import { groupByKey, type SkippedItem } from '@midpath/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure, RowGroup, SectionHeader, Text } from '@/components/ui';
import { formatCount, formatDate, i18n } from '@/i18n';
import { usePagedItems } from '../usePagedItems';

const PAGE_SIZE = 25;
const MAX_EXCERPT_LENGTH = 80;

function describeItem({ lineNumber, date, excerpt }: SkippedItem): string {
  return [
    lineNumber && i18n.t('dataImport:skipped.line', { lineNumber }),
    date && formatDate(date, 'monthDayYear'),
    excerpt?.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' '),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Lists what is not imported, under its reason and remedy. */
export function SkippedItems({ items }: { items: readonly SkippedItem[] }): ReactElement {
  const { t } = useTranslation('dataImport');
  const itemsByReason = useMemo(() => groupByKey(items, ({ reason }) => reason), [items]);
  return (
    <>
      <SectionHeader title={t('skipped.title')} />
      <RowGroup>
        {Array.from(itemsByReason, ([reason, reasonItems]) => (
          <Disclosure
            key={reason}
            title={`${t(`skipped.reasons.${reason}.title`)} (${formatCount(reasonItems.length)})`}
          >
            <Text variant="label" font="regular">
              {t(`skipped.reasons.${reason}.remedy`)}
            </Text>
            <ItemLines items={reasonItems} />
          </Disclosure>
        ))}
      </RowGroup>
    </>
  );
}

function ItemLines({ items }: { items: readonly SkippedItem[] }): ReactElement {
  const { visibleItems, moreButton } = usePagedItems(items, PAGE_SIZE);
  return (
    <>
      <Text variant="caption" tone="secondary">
        {visibleItems.map(describeItem).filter(Boolean).join('\n')}
      </Text>
      {moreButton}
    </>
  );
}
