import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import type { Request } from '@/hooks';
import { i18n } from '@/i18n';
import { getErrorReason, isOutcomeUnknown } from '@/services';
import { getSharingErrorMessage } from '../getSharingErrorMessage';

export function describeChangeFailure(error: Error): { title: string; message: string } {
  if (getErrorReason(error) === 'offline')
    return i18n.t('sharing:changeFailures.offline', { returnObjects: true });
  if (isOutcomeUnknown(error))
    return i18n.t('sharing:changeFailures.unconfirmed', { returnObjects: true });
  return {
    title: i18n.t('sharing:changeFailures.refusedTitle'),
    message: getSharingErrorMessage(error),
  };
}

/** A failure must be acknowledged, so that nobody believes that access has changed when it has not. */
export function ChangeFailureDialog({
  request: { error, clearError },
}: {
  request: Pick<Request<[]>, 'error' | 'clearError'>;
}): ReactElement | null {
  const { t } = useTranslation('common');
  return (
    error && (
      <Dialog {...describeChangeFailure(error)} closeLabel={t('close')} onClose={clearError} />
    )
  );
}
