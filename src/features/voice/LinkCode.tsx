import {
  formatVoiceLinkCode,
  MINUTE_MS,
  VOICE_LINK_CODE_LIFETIME_MS,
  type CallableResponse,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '@/components/ui';
import { useClockValue, usePolling, useRequest } from '@/hooks';
import { getRequestErrorMessage } from '@/i18n';
import { useServices } from '@/services';
import { useAccount } from '@/store';
import { spacing } from '@/theme';
import { LINK_COLLECTIONS, POLL_INTERVAL_MS } from './useVoiceLink';
import { ValueBox } from './ValueBox';

/** Requests and shows the code for Alexa's linking page, and watches for its use. */
export function LinkCode(): ReactElement {
  const { t } = useTranslation('voice');
  const { backend } = useServices();
  const account = useAccount();
  const [linkCode, setLinkCode] = useState<CallableResponse<'createVoiceLinkCode'> | null>(null);
  const request = useRequest(async () =>
    setLinkCode(await backend.callFunction('createVoiceLinkCode', null)),
  );
  const isValid = useClockValue(
    () => linkCode !== null && linkCode.expiresAt > account.getServerNow(),
    POLL_INTERVAL_MS,
  );
  usePolling(LINK_COLLECTIONS, isValid ? POLL_INTERVAL_MS : null);

  if (linkCode && isValid) {
    return (
      <ValueBox>
        <Text
          selectable
          variant="title"
          align="center"
          aria-label={t('alexa.codeLabel', { characters: [...linkCode.code].join(' ') })}
          style={{ letterSpacing: spacing.xs / 2 }}
        >
          {formatVoiceLinkCode(linkCode.code)}
        </Text>
        <Text variant="caption" tone="secondary" align="center">
          {t('alexa.codeLifetime', { minuteCount: VOICE_LINK_CODE_LIFETIME_MS / MINUTE_MS })}
        </Text>
      </ValueBox>
    );
  }
  return (
    <>
      {linkCode && <Notice message={t('alexa.codeExpired')} />}
      {request.error && <Notice tone="danger" message={getRequestErrorMessage(request.error)} />}
      <Button
        isCompact
        label={t('alexa.getCode')}
        isLoading={request.isPending}
        onPress={() => request.run()}
      />
    </>
  );
}
