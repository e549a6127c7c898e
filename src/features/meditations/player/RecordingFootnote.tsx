import { buildCreateEdit, type Recording } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, VStack } from '@/components/ui';
import { useSaveEdits, useToast } from '@/hooks';
import { spacing } from '@/theme';
import { useClosePlayer } from '../state/hooks';
import { SourceLink } from './SourceLink';

export function RecordingFootnote({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation(['meditations', 'common']);
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const closePlayer = useClosePlayer();

  async function hideRecording(): Promise<void> {
    // The sound stops first, since someone who hides a recording may be upset by it.
    closePlayer();
    const edit = buildCreateEdit('hiddenMeditations', recording.id, { meditationId: recording.id });
    if (!(await saveEdits([edit]))) return;
    const undoEdit = (): void => void saveEdits([{ ...edit, isDeleted: true }]);
    showToast({
      message: t('hidden.done'),
      action: { label: t('common:undo'), onPress: undoEdit },
    });
  }

  return (
    <VStack align="center" gap="md" style={{ paddingBottom: spacing.sm }}>
      <Button
        isCompact
        variant="plain"
        tone="info"
        icon="eye-off-outline"
        label={t('hidden.hide')}
        onPress={hideRecording}
      />
      <SourceLink recording={recording} />
    </VStack>
  );
}
