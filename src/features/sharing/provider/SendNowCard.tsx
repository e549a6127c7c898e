import {
  getLastSentAt,
  getLocalDate,
  getLocalTime,
  listEnabledScopes,
  MINUTE_MS,
  type ShareGrant,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '@/components/ui';
import { useRequest, useServerChange, useToast, useToday } from '@/hooks';
import { formatDateWithContext, formatTime } from '@/i18n';
import { BackendError, useServices } from '@/services';
import { useAccount } from '@/store';
import { formatStartDate } from '../grantText';
import { GRANT_COLLECTIONS } from '../useGrants';
import { ChangeFailureDialog } from './ChangeFailureDialog';

/** A first send can copy years of entries. */
const SEND_TIMEOUT_MS = MINUTE_MS;

export function SendNowCard({ grant }: { grant: ShareGrant }): ReactElement {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const { backend, clock, locale } = useServices();
  const today = useToday();
  const showToast = useToast();
  const sendChange = useServerChange(GRANT_COLLECTIONS);
  const send = useRequest(() =>
    sendChange(async () => {
      // The server copies its own rows, so queued edits must reach it first.
      if (!(await account.syncNow([]))) throw new BackendError('unreachable');
      const { providerId } = grant;
      await backend.callFunction('sendCopies', { providerId }, { timeoutMs: SEND_TIMEOUT_MS });
      showToast({ message: t('send.done') });
    }),
  );

  function describeLastSend(): string {
    const sentAt = getLastSentAt(grant);
    if (sentAt === null) return t('send.never');
    const timeZone = clock.getTimeZone();
    return t('send.last', {
      date: formatDateWithContext(getLocalDate(new Date(sentAt), timeZone), today),
      time: formatTime(getLocalTime(new Date(sentAt), timeZone), locale.uses24HourClock()),
    });
  }

  return (
    <Card title={t('send.title')} accessory={describeLastSend()}>
      <Text variant="label" font="regular" tone="secondary">
        {t('send.explanation', { date: formatStartDate(grant, today) })}
      </Text>
      <Button
        icon="paper-plane-outline"
        label={t('send.action')}
        isLoading={send.isPending}
        disabled={listEnabledScopes(grant).length === 0}
        onPress={() => send.run()}
      />
      <ChangeFailureDialog request={send} />
    </Card>
  );
}
