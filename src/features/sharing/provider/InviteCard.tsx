import { formatInviteCode, getLocalDate, type ClientInvite } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Notice, Text, VStack } from '@/components/ui';
import { usePaidFeature, usePolling, useRequest, useServerChange } from '@/hooks';
import { formatDate, getRequestErrorMessage } from '@/i18n';
import { useServices } from '@/services';
import { createStyleHook, radii, spacing } from '@/theme';
import { ChangeFailureDialog } from '../changes/ChangeFailureDialog';
import { GRANT_COLLECTIONS } from '../useGrants';
import { MailInviteSheet } from './MailInviteSheet';
import { useShareText } from './useShareText';

const POLLED_COLLECTIONS = ['shareGrants'] as const;
const POLL_INTERVAL_MS = 10_000;

interface InviteCardProps {
  providerId: string;
  invite: ClientInvite;
}

export function ExpiredInviteCard({ providerId }: { providerId: string }): ReactElement {
  const { t } = useTranslation('sharing');
  const { backend } = useServices();
  const { runIfUnlocked } = usePaidFeature('sharing');
  const sendChange = useServerChange(GRANT_COLLECTIONS);
  const renewal = useRequest(() =>
    sendChange(() => backend.callFunction('renewClientInvite', { providerId })),
  );
  return (
    <Card title={t('invite.expiredTitle')}>
      <Text variant="label" font="regular" tone="secondary">
        {t('invite.expiredMessage')}
      </Text>
      <Button
        label={t('invite.renew')}
        isLoading={renewal.isPending}
        onPress={() => runIfUnlocked(renewal.run)}
      />
      <ChangeFailureDialog request={renewal} />
    </Card>
  );
}

export function InviteCard({ providerId, invite }: InviteCardProps): ReactElement {
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const { clock } = useServices();
  const { runIfUnlocked } = usePaidFeature('sharing');
  const [isMailSheetOpen, setIsMailSheetOpen] = useState(false);
  const share = useShareText();
  const expiryDate = getLocalDate(new Date(invite.expiresAt), clock.getTimeZone());
  usePolling(POLLED_COLLECTIONS, POLL_INTERVAL_MS);

  return (
    <Card
      title={t('invite.title')}
      accessory={t('invite.expiry', { date: formatDate(expiryDate, 'monthDay') })}
    >
      <View style={styles.codeBox}>
        <Text
          selectable
          aria-label={t('invite.code', { characters: [...invite.code].join(' ') })}
          variant="subtitle"
          tone="info"
          align="center"
          style={styles.code}
        >
          {formatInviteCode(invite.code)}
        </Text>
      </View>
      <Text variant="label" font="regular" tone="secondary">
        {t('invite.explanation')}
      </Text>
      <VStack gap="sm">
        <Button
          isCompact
          icon="mail-outline"
          label={t('invite.mail')}
          onPress={() => runIfUnlocked(() => setIsMailSheetOpen(true))}
        />
        <Button
          isCompact
          variant="tinted"
          icon="share-outline"
          label={t('invite.share')}
          onPress={() => share.run(invite.message)}
        />
      </VStack>
      {share.error && <Notice tone="danger" message={getRequestErrorMessage(share.error)} />}
      {isMailSheetOpen && (
        <MailInviteSheet
          providerId={providerId}
          message={invite.message}
          onClose={() => setIsMailSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  codeBox: {
    paddingVertical: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.info.tint,
  },
  code: { letterSpacing: 2 },
}));
