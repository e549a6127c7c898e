import { getTargetGroup, sortByOrder, type WorksheetSubject } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRow } from '@/components/forms';
import { ListRow, RowGroup, SectionHeader, Sheet, VStack } from '@/components/ui';
import { useAppNavigation, useCardDate } from '@/hooks';
import { useRows } from '@/store';
import { useOpenChainAnalysis } from './useOpenChainAnalysis';

/** Asks which day and target a chain is about, then opens it. */
export function NewChainSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('worksheets');
  const navigation = useAppNavigation();
  const openChainAnalysis = useOpenChainAnalysis();
  const [date, setDate] = useState(useCardDate());
  const targets = sortByOrder(useRows('targets')).filter(
    (target) => target.active && getTargetGroup(target) === 'urges',
  );

  function openChain(target?: WorksheetSubject): void {
    onClose();
    if (target) openChainAnalysis({ date, target });
    else navigation.navigate('ChainAnalysis', { date });
  }

  return (
    <Sheet overline={t('chain.summary')} title={t('chain.title')} onClose={onClose}>
      <RowGroup>
        <DateRow title={t('chain.date')} date={date} onChange={setDate} />
      </RowGroup>
      <VStack gap="sm">
        <SectionHeader title={t('chain.targets')} />
        <RowGroup>
          {targets.map((target) => (
            <ListRow key={target.id} title={target.label} onPress={() => openChain(target)} />
          ))}
          <ListRow title={t('chain.otherTarget')} onPress={() => openChain()} />
        </RowGroup>
      </VStack>
    </Sheet>
  );
}
