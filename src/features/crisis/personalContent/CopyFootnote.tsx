import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, FieldError, Text, TextButton, VStack } from '@/components/ui';
import { useRequest } from '@/hooks';
import { getRequestErrorMessage } from '@/i18n';
import { useServices } from '@/services';
import { spacing } from '@/theme';
import { removeCrisisCopy } from './crisisCopy';

/** Lets a signed-out user remove the device copy without signing in again. */
export function CopyFootnote({ onRemoved }: { onRemoved: () => void }): ReactElement {
  const { t } = useTranslation('crisis');
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useRequest(() => removeCrisisCopy(services).then(onRemoved));

  return (
    <VStack align="center" gap="xs" style={{ padding: spacing.md }}>
      <Text variant="caption" tone="secondary" align="center">
        {t('copy.note')}
      </Text>
      <TextButton isFootnote label={t('copy.remove')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title={t('copy.removeTitle')}
          message={t('copy.removeMessage')}
          actions={[
            { label: t('copy.confirmRemove'), tone: 'danger', onPress: () => removal.run() },
          ]}
          onClose={() => setIsConfirming(false)}
        >
          {removal.error && <FieldError message={getRequestErrorMessage(removal.error)} />}
        </Dialog>
      )}
    </VStack>
  );
}
