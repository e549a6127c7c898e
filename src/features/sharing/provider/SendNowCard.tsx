import {
  getLastSentAt,
  listEnabledScopes,
  SEND_TIMEOUT_SECONDS,
  type ShareGrant,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Text, VStack } from '@/components/ui';
import { useRequest, useToast, useToday } from '@/hooks';
import { useServices } from '@/services';
import { useAccount, useIsOnline } from '@/store';
import { ChangeFailureDialog } from '../changes/ChangeFailureDialog';
import { useGrantChange } from '../changes/useGrantChange';
import { formatInstant, formatStartDate } from '../grantText';
import { pushQueuedEdits, useSendStatus, type SendStatus } from './useSendStatus';

const SEND_TIMEOUT_MS = SEND_TIMEOUT_SECONDS * 1000;

function SendStatusBadge({ status }: { status: SendStatus }): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'send.status' });
  if (status.state !== 'known') return <Badge tone="neutral" label={t(status.state)} />;
  return status.unsentScopes.length > 0 ? (
    <Badge tone="accent" icon="arrow-up-circle-outline" label={t('unsent')} />
  ) : (
    <Badge tone="success" icon="checkmark" label={t('current')} />
  );
}

export function SendNowCard({ grant }: { grant: ShareGrant }): ReactElement {
  const { providerId } = grant;
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const services = useServices();
  const today = useToday();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const sendChange = useGrantChange();
  const status = useSendStatus(grant);
  const scopes = listEnabledScopes(grant);
  const sentAt = getLastSentAt(grant);
  const unsentScopes = status.state === 'known' ? status.unsentScopes : [];

  const send = useRequest(async () => {
    if (isOnline) await pushQueuedEdits(account);
    await sendChange({ ...grant, settingNames: scopes, functionTimeoutMs: SEND_TIMEOUT_MS }, () =>
      services.backend.callFunction('sendCopies', { providerId }, { timeoutMs: SEND_TIMEOUT_MS }),
    );
    showToast({ message: t('send.done') });
  });

  return (
    <Card title={t('send.title')} accessory={<SendStatusBadge status={status} />}>
      <VStack gap="xs">
        <Text variant="label" font="regular">
          {sentAt === null
            ? t('send.never')
            : t('send.last', { instant: formatInstant(sentAt, services) })}
        </Text>
        <Text variant="label" font="regular" tone="secondary">
          {unsentScopes.length > 0 && sentAt !== null
            ? t('send.unsentScopes', {
                scopes: unsentScopes.map((scope) => t(`scopes.${scope}`)).join(', '),
              })
            : t('send.explanation', { date: formatStartDate(grant, today) })}
        </Text>
      </VStack>
      <Button
        icon="paper-plane-outline"
        label={t('send.action')}
        isLoading={send.isPending}
        disabled={scopes.length === 0}
        onPress={() => send.run()}
      />
      <ChangeFailureDialog request={send} />
    </Card>
  );
}
