import { findChainEntry } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '@/components/ui';
import { useOpenChainAnalysis } from '@/features/worksheets';
import { useRowsInRange } from '@/store';

const COLLECTIONS = ['journalEntries'] as const;

interface ChainAnalysisRowProps extends Pick<ListRowProps, 'icon'> {
  date: string;
  target: { id: string; label: string };
}

/** Opens the chain analysis of a target that was acted on, or starts one. */
export function ChainAnalysisRow({
  date,
  target: { id, label },
  icon,
}: ChainAnalysisRowProps): ReactElement {
  const { t } = useTranslation('today');
  const openChainAnalysis = useOpenChainAnalysis();
  const { rows } = useRowsInRange(COLLECTIONS, { startDate: date, endDate: date });
  const reference = { date, target: { id, label } };
  const hasChain = findChainEntry(rows.journalEntries, reference) !== undefined;
  return (
    <ListRow
      icon={icon}
      tone="accent"
      title={hasChain ? t('chain.open') : t('chain.start')}
      subtitle={hasChain ? label : t('chain.startHint', { label })}
      onPress={() => openChainAnalysis(reference)}
    />
  );
}
