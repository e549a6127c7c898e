import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesDialog } from '@/components/forms';
import { Text, TextButton, VStack } from '@/components/ui';
import { spacing } from '@/theme';

interface DraftFootnoteProps {
  hasDraft: boolean;
  onDiscard: () => void;
}

export function DraftFootnote({ hasDraft, onDiscard }: DraftFootnoteProps): ReactElement {
  const { t } = useTranslation('journal');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <VStack
      align="center"
      gap="xs"
      style={{ paddingHorizontal: spacing.xl, paddingVertical: spacing.sm }}
    >
      <Text variant="caption" tone="secondary" align="center">
        {t('chain.draftNote')}
      </Text>
      {hasDraft && (
        <TextButton isFootnote label={t('chain.discard')} onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <DiscardChangesDialog onDiscard={onDiscard} onClose={() => setIsConfirming(false)} />
      )}
    </VStack>
  );
}
