import { getLocalDate, inferRefusalReason, type Operation } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice } from '@/components/ui';
import { useSubscription } from '@/hooks';
import { useServices } from '@/services';
import { useAccount, useAppSelector } from '@/store';
import { describeOperations, getOperationCardDate } from './describeOperations';
import { FutureCardNotice } from './FutureCardNotice';

export function RefusedWritesNotice({ operations }: { operations: Operation[] }): ReactElement {
  const { t } = useTranslation(['status', 'common']);
  const account = useAccount();
  const { clock } = useServices();
  const { isSubscribed } = useSubscription();
  const isAccessRefused = useAppSelector((state) => state.account.isAccessRefused);
  const [isConfirming, setIsConfirming] = useState(false);

  function discardOperations(): Promise<void> {
    return account.discardOperations((queued) =>
      operations.some(({ sequence }) => sequence === queued.sequence),
    );
  }

  const serverToday = getLocalDate(new Date(account.getServerNow()), clock.getTimeZone());
  const futureDate = operations
    .map(getOperationCardDate)
    .find((date) => date !== undefined && date > serverToday);
  if (futureDate !== undefined)
    return <FutureCardNotice futureDate={futureDate} serverToday={serverToday} />;

  const items = describeOperations(operations);
  const reason = inferRefusalReason(operations, { isAccessRefused, isSubscribed, serverToday });
  return (
    <>
      <Notice
        isBanner
        tone="accent"
        icon="sync-outline"
        title={t('refused.title', { count: operations.length })}
        message={t('refused.message', { items, reason: t(`refused.reasons.${reason}`) })}
        actions={[
          { label: t('common:retry'), onPress: () => account.retryRefusedOperations() },
          { label: t('refused.discard'), onPress: () => setIsConfirming(true) },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('refused.confirmTitle')}
          message={t('refused.confirmMessage', { items })}
          confirmLabel={t('refused.confirm')}
          onConfirm={discardOperations}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
