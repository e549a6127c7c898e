import type { CoachingContact } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HStack, Text, TextButton, VStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { spacing } from '@/theme';
import { CallCoachButton } from './CallCoachButton';

export function CoachingCard({ coach }: { coach: CoachingContact }): ReactElement {
  const { t } = useTranslation('crisis');
  const navigation = useAppNavigation();
  return (
    <Card>
      <VStack>
        <Text variant="heading" role="heading">
          {coach.text}
        </Text>
        <Text variant="caption" tone="secondary">
          {coach.coachingHours
            ? t('coaching.hours', { hours: coach.coachingHours })
            : coach.contact}
        </Text>
      </VStack>
      <CallCoachButton coach={coach} />
      <HStack wrap style={{ columnGap: spacing.sm }}>
        <Text variant="label" font="regular" tone="secondary">
          {t('coaching.notesPrompt')}
        </Text>
        <TextButton
          label={t('coaching.openNotes')}
          onPress={() => navigation.navigate('CoachingCall', { planItemId: coach.id })}
        />
      </HStack>
    </Card>
  );
}
