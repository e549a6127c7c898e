import type { ReactElement } from 'react';
import { StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { combineLoads, useRangeLoad, type Load } from '@/store';

const COLLECTIONS = ['journalEntries'] as const;

interface EntryLoaderProps {
  date: string;
  draftLoad: Load;
  children: ReactElement;
}

/** Mounts an editor once its draft and the journal entries of `date` are read, since it reads them once. */
export function EntryLoader({ date, draftLoad, children }: EntryLoaderProps): ReactElement {
  const load = combineLoads(
    useRangeLoad(COLLECTIONS, { startDate: date, endDate: date }),
    draftLoad,
  );
  if (load.status === 'ready' || load.status === 'restoring') return children;
  return (
    <StackScreen>
      <LoadState load={load} skeletonHeights={[420]} />
    </StackScreen>
  );
}
