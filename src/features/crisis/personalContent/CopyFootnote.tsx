import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Text, TextButton, VStack } from '@/components/ui';
import { useServices } from '@/services';
import { spacing } from '@/theme';
import { removeCrisisCopy } from './crisisCopy';

/** Lets a signed-out user remove the device copy without signing in again. */
export function CopyFootnote({ onRemoved }: { onRemoved: () => void }): ReactElement {
  const { t } = useTranslation('crisis');
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <VStack align="center" gap="xs" style={{ padding: spacing.md }}>
      <Text variant="caption" tone="secondary" align="center">
        {t('copy.note')}
      </Text>
      <TextButton isFootnote label={t('copy.remove')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('copy.removeTitle')}
          message={t('copy.removeMessage')}
          confirmLabel={t('copy.confirmRemove')}
          onConfirm={() => removeCrisisCopy(services).then(onRemoved)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </VStack>
  );
}
