import { useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { usePinnedWorksheets } from '@/features/worksheets';
import { useServices } from '@/services';
import { useAppSelector, type Load } from '@/store';
import { readCrisisCopy, type PersonalContent } from './crisisCopy';
import { useAccountContent } from './useAccountContent';

const NO_CONTENT: PersonalContent = { items: [], planItems: [], pinnedEntries: [] };

export interface VisibleContent extends PersonalContent {
  /** With `hidden`, `loading` and `failed`, the lists are empty. */
  status: 'hidden' | 'loading' | 'failed' | 'copy' | 'account';
  /** True if an account is loaded and the current navigator has the editor routes. */
  canEdit: boolean;
  reloadCopy: () => void;
}

interface CopyResult extends PersonalContent {
  uid: string | null;
  status: 'failed' | 'copy';
}

export function getContentLoad({ status, reloadCopy }: VisibleContent): Load {
  return {
    status: status === 'loading' || status === 'failed' ? status : 'ready',
    retry: reloadCopy,
  };
}

/** Returns the personal content that a public screen may show: the account's, or else the device copy. */
export function usePersonalContent(): VisibleContent {
  const services = useServices();
  const { status, uid, isLocked } = useAppSelector((state) => state.session);
  const hasEditorRoutes = useNavigationState(({ routeNames }) =>
    routeNames.includes('CrisisItemEditor'),
  );
  const accountContent = useAccountContent();
  const pinnedEntries = usePinnedWorksheets() ?? [];
  const [copy, setCopy] = useState<CopyResult>();
  // The lock setting is unknown until the session has been read.
  const isHidden = isLocked || status === 'starting' || status === 'failed';
  const needsCopy = !isHidden && !accountContent;

  const reloadCopy = useCallback(() => {
    readCrisisCopy(services, uid).then(
      (content = NO_CONTENT) => setCopy({ ...content, uid, status: 'copy' }),
      (error: unknown) => {
        services.crashReporter.reportError(error);
        setCopy({ ...NO_CONTENT, uid, status: 'failed' });
      },
    );
  }, [services, uid]);

  useEffect(() => {
    if (needsCopy) reloadCopy();
  }, [needsCopy, reloadCopy]);

  const defaults = { ...NO_CONTENT, canEdit: false, reloadCopy };
  if (isHidden) return { ...defaults, status: 'hidden' };
  if (accountContent)
    return {
      ...defaults,
      ...accountContent,
      pinnedEntries,
      status: 'account',
      canEdit: hasEditorRoutes,
    };
  return copy?.uid === uid ? { ...defaults, ...copy } : { ...defaults, status: 'loading' };
}
