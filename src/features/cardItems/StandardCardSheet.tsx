import { listMissingStandardItems } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { AddToCardButton } from './AddToCardButton';
import { StandardCardChecklist } from './StandardCardChecklist';
import { useItemSection } from './useItemSection';

export function StandardCardSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('cardItems');
  const states = [useItemSection('targets'), useItemSection('activities')];
  const [omittedIds, setOmittedIds] = useState<string[]>([]);
  const additions = states.map((state) => ({
    state,
    items: listMissingStandardItems(state, omittedIds),
  }));
  return (
    <Sheet
      overline={t('standardCard.alwaysFree')}
      title={t('standardCard.title')}
      onClose={onClose}
      footer={<AddToCardButton additions={additions} onAdded={onClose} />}
    >
      <Text tone="secondary">{t('standardCard.explanation')}</Text>
      <StandardCardChecklist states={states} omittedIds={omittedIds} onChange={setOmittedIds} />
    </Sheet>
  );
}

/** Offers the standard card while any of its items is missing. */
export function StandardCardRow(): ReactElement | null {
  const { t } = useTranslation('cardItems');
  const states = [useItemSection('targets'), useItemSection('activities')];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = states.flatMap((state) => listMissingStandardItems(state)).length;
  if (count === 0) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="clipboard-outline"
          title={t('standardCard.add')}
          subtitle={t('standardCard.missingCount', { count })}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <StandardCardSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
