import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { getRequestErrorMessage } from '@/i18n';
import { getErrorReason } from '@/services';

const NOTICE_OPTIONS_BY_REASON = {
  storeUnavailable: { tone: 'info', canRetry: true },
  purchaseCancelled: { tone: 'info', canRetry: false },
  nothingToRestore: { tone: 'info', canRetry: false },
  purchaseFailed: { tone: 'danger', canRetry: true },
  timeout: { tone: 'danger', canRetry: true },
  verificationUnavailable: { tone: 'danger', canRetry: true },
  purchaseNotFound: { tone: 'danger', canRetry: true },
  purchaseOnOtherAccount: { tone: 'danger', canRetry: false },
} as const;

function isBillingReason(reason: string): reason is keyof typeof NOTICE_OPTIONS_BY_REASON {
  return reason in NOTICE_OPTIONS_BY_REASON;
}

interface BillingNoticeProps {
  error: Error | null;
  onRetry: () => void;
}

/** Explains why a billing request did not end in a subscription. */
export function BillingNotice({ error, onRetry }: BillingNoticeProps): ReactElement | null {
  const { t } = useTranslation(['subscription', 'common']);
  if (!error) return null;

  const reason = getErrorReason(error);
  const retryActions = [{ label: t('common:retry'), onPress: onRetry }];
  if (!isBillingReason(reason)) {
    return <Notice tone="danger" message={getRequestErrorMessage(error)} actions={retryActions} />;
  }
  const { tone, canRetry } = NOTICE_OPTIONS_BY_REASON[reason];
  return (
    <Notice
      tone={tone}
      title={t(`failures.${reason}.title`)}
      message={t(`failures.${reason}.message`)}
      actions={canRetry ? retryActions : []}
    />
  );
}
