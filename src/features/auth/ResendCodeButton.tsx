import { SIGN_IN_RESEND_INTERVAL_MS } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useClockValue, useRequest, useToast } from '@/hooks';
import { useServices } from '@/services';
import { getSignInErrorMessage } from './getSignInErrorMessage';

const SECOND_MS = 1000;

export function ResendCodeButton({
  email,
  onSent,
}: {
  email: string;
  onSent: () => void;
}): ReactElement {
  const { t } = useTranslation('auth');
  const { backend, clock } = useServices();
  const showToast = useToast();
  const [sentAt, setSentAt] = useState(() => clock.getNow());
  const remainingSeconds = useClockValue(
    () =>
      Math.max(0, Math.ceil((sentAt + SIGN_IN_RESEND_INTERVAL_MS - clock.getNow()) / SECOND_MS)),
    SECOND_MS,
  );

  const resend = useRequest(async () => {
    await backend.callFunction('requestSignInCode', { email });
    setSentAt(clock.getNow());
    showToast({ message: t('code.resent') });
    onSent();
  });

  return (
    <>
      <Button
        isCompact
        variant="plain"
        tone="info"
        label={
          remainingSeconds > 0
            ? t('code.resendIn', { seconds: remainingSeconds })
            : t('code.resend')
        }
        disabled={remainingSeconds > 0}
        isLoading={resend.isPending}
        onPress={() => resend.run()}
      />
      {resend.error && <Notice tone="danger" message={getSignInErrorMessage(resend.error)} />}
    </>
  );
}
