import { listCoachingContacts } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '@/components/forms';
import { StackScreen } from '@/components/layout';
import { Button, Card, Notice, SectionHeader, TextField, VStack } from '@/components/ui';
import { useToast, useToday, type ScreenProps } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import { sizes } from '@/theme';
import { useContactActions } from '../contacts/useContactActions';
import { CrisisLineCard } from '../lines/CrisisLineCard';
import { usePersonalContent } from '../personalContent/usePersonalContent';
import { CallCoachButton } from './CallCoachButton';
import { CALL_NOTE_FIELDS, useCallNotes } from './useCallNotes';

export function CoachingCallScreen({ route }: ScreenProps<'CoachingCall'>): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const today = useToday();
  const showToast = useToast();
  const { sendMessage, fallbackDialog } = useContactActions();
  const { notes, isStored, setNotes, setField } = useCallNotes();
  const coach = listCoachingContacts(usePersonalContent().planItems).find(
    ({ id }) => id === route.params.planItemId,
  );
  const message = CALL_NOTE_FIELDS.flatMap((field) => {
    const text = notes?.[field]?.trim();
    return text ? `${t(`coaching.fields.${field}.label`)}: ${text}` : [];
  }).join('\n');

  function clearNotes(): void {
    setNotes(undefined);
    showToast({
      message: t('coaching.cleared'),
      action: { label: t('common:undo'), onPress: () => setNotes(notes) },
    });
  }

  return (
    <StackScreen
      overline={coach?.text}
      title={t('coaching.title')}
      subtitle={t('coaching.subtitle')}
      hasCrisisButton={false}
      isFooterAlwaysPinned
      footer={coach && <CallCoachButton coach={coach} />}
    >
      {notes && message !== '' && notes.editDate !== today && (
        <Notice
          icon="time-outline"
          message={t('coaching.writtenOn', { date: formatDateWithContext(notes.editDate, today) })}
          actions={[{ label: t('coaching.clear'), onPress: clearNotes }]}
        />
      )}
      <Card>
        <VStack gap="lg">
          {CALL_NOTE_FIELDS.map((field) => (
            <TextField
              key={field}
              multiline
              label={t(`coaching.fields.${field}.label`)}
              placeholder={t(`coaching.fields.${field}.placeholder`)}
              value={notes?.[field] ?? ''}
              style={{ minHeight: sizes.button }}
              onChangeText={(text) => setField(field, text)}
            />
          ))}
          {coach && (
            <Button
              variant="tinted"
              tone="info"
              icon="chatbubble"
              label={t('coaching.send')}
              disabled={message === ''}
              onPress={() => sendMessage(coach.contact, message)}
            />
          )}
        </VStack>
      </Card>
      <SectionHeader title={t('coaching.noAnswer')} />
      <CrisisLineCard />
      {fallbackDialog}
      <DiscardChangesGuard hasChanges={message !== '' && !isStored} />
    </StackScreen>
  );
}
