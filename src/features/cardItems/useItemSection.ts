import { isLiveRow, type ItemSection, type ItemSectionState, type Row } from '@midpath/core';
import { shallowEqual } from 'react-redux';
import { useSubscription } from '@/hooks';
import { useAppSelector, useUser } from '@/store';
import { listLoadedRows } from '@/sync';
import { BUILT_IN_ACTIVITIES, BUILT_IN_TARGETS } from '@content/cardItems';

export function useItemSection(section: ItemSection): ItemSectionState {
  const rows = useAppSelector(
    ({ account }) => listLoadedRows(account, section).filter(isLiveRow),
    shallowEqual,
  );
  return {
    section,
    builtInItems: section === 'targets' ? BUILT_IN_TARGETS : BUILT_IN_ACTIVITIES,
    rows: rows as unknown as Row<ItemSection>[],
    user: useUser(),
    subscriptionStatus: useSubscription().status,
  };
}
