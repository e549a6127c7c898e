import { SIGN_IN_RESEND_INTERVAL_MS } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '@/components/ui';
import { useClockValue, useRequest, useToast } from '@/hooks';
import { useServices } from '@/services';
import { spacing } from '@/theme';
import { getSignInErrorMessage, isConnectionError } from './getSignInErrorMessage';

const SECOND_MS = 1000;

interface ResendCodeButtonProps {
  email: string;
  /** `challengeId` is null if the response was lost, so that a new code may or may not arrive. */
  onRequested: (challengeId: string | null) => void;
}

export function ResendCodeButton({ email, onRequested }: ResendCodeButtonProps): ReactElement {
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
    try {
      const { challengeId } = await backend.callFunction('requestSignInCode', { email });
      setSentAt(clock.getNow());
      showToast({ message: t('code.resent') });
      onRequested(challengeId);
    } catch (error) {
      if (isConnectionError(error)) onRequested(null);
      throw error;
    }
  });

  if (remainingSeconds > 0) {
    return (
      <Text variant="label" tone="secondary" align="center" style={{ padding: spacing.md }}>
        {t('code.resendIn', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <>
      <Button
        isCompact
        variant="plain"
        tone="info"
        label={t('code.resend')}
        isLoading={resend.isPending}
        onPress={() => resend.run()}
      />
      {resend.error && <Notice tone="danger" message={getSignInErrorMessage(resend.error)} />}
    </>
  );
}
