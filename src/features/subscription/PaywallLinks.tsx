import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, TextButton } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { spacing } from '@/theme';

interface PaywallLinksProps {
  isRestoring: boolean;
  canRestore: boolean;
  onRestore: () => void;
}

export function PaywallLinks({
  isRestoring,
  canRestore,
  onRestore,
}: PaywallLinksProps): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useAppNavigation();
  return (
    <HStack justify="center" gap="xl" wrap style={{ paddingVertical: spacing.xs }}>
      <TextButton
        isFootnote
        label={isRestoring ? t('restoring') : t('restore')}
        disabled={!canRestore}
        onPress={onRestore}
      />
      <TextButton isFootnote label={t('terms')} onPress={() => navigation.navigate('Terms')} />
      <TextButton
        isFootnote
        label={t('privacy')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </HStack>
  );
}
