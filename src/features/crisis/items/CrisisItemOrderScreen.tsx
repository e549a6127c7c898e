import { buildReorderEdits, sortByOrder } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen, useListPadding } from '@/components/layout';
import { ListRow, ReorderableRows } from '@/components/ui';
import { useSaveEdits } from '@/hooks';
import { useRows } from '@/store';

export function CrisisItemOrderScreen(): ReactElement {
  const { t } = useTranslation('crisis');
  const items = useRows('crisisItems');
  const saveEdits = useSaveEdits();
  const listPadding = useListPadding();
  return (
    <StackScreen
      isScrollable={false}
      title={t('items.reorderTitle')}
      subtitle={t('items.reorderSubtitle')}
    >
      <ReorderableRows
        items={sortByOrder(items)}
        getItemLabel={(item) => item.title}
        renderItem={(item) => <ListRow title={item.title} subtitle={item.contact ?? undefined} />}
        onReorder={(orderedItems) => saveEdits(buildReorderEdits('crisisItems', orderedItems))}
        contentContainerStyle={listPadding}
      />
    </StackScreen>
  );
}
