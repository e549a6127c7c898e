import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, type Load } from '@/store';
import { EmptyState, Notice, Skeleton } from '../ui';

interface LoadStateProps {
  load: Load;
  /** The heights of the placeholder cards. */
  skeletonHeights?: readonly number[];
  /** Shows the children beside the notice while rows are being restored. Otherwise they wait for all of them. */
  showsPartialContent?: boolean;
  /** Replaces the message for a failed read of this phone's storage. */
  errorMessage?: string;
  restoringMessage?: string;
  children?: ReactNode;
}

/** Shows its children once `load` is ready, and until then a skeleton, an error with Retry, or why it waits. */
export function LoadState({
  load,
  skeletonHeights = [220],
  showsPartialContent = false,
  errorMessage,
  restoringMessage,
  children,
}: LoadStateProps): ReactElement {
  const { t } = useTranslation('common');
  if (load.status === 'loading') return <Skeleton cardHeights={skeletonHeights} />;
  if (load.status === 'failed') {
    return (
      <EmptyState
        icon="cloudy-outline"
        palette="sky"
        title={t('loadFailed.title')}
        message={errorMessage ?? t('loadFailed.message')}
        action={{ label: t('retry'), onPress: () => load.retry() }}
      />
    );
  }
  return (
    <>
      {load.status === 'restoring' && (
        <RestoringState
          message={restoringMessage}
          skeletonHeights={showsPartialContent ? null : skeletonHeights}
        />
      )}
      {(load.status === 'ready' || showsPartialContent) && children}
    </>
  );
}

function RestoringState({
  message,
  skeletonHeights,
}: {
  message: string | undefined;
  skeletonHeights: readonly number[] | null;
}): ReactElement {
  const { t } = useTranslation('common');
  const isStalled = useAppSelector(({ account }) => !account.isOnline || account.hasSyncError);
  if (isStalled)
    return <Notice icon="cloud-offline-outline" message={message ?? t('restoring.offline')} />;
  return (
    <>
      <Notice icon="cloud-download-outline" message={message ?? t('restoring.online')} />
      {skeletonHeights && <Skeleton cardHeights={skeletonHeights} />}
    </>
  );
}
