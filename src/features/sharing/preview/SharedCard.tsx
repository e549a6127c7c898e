import type { DiaryCard, EntryActivity, EntrySkill, EntryTarget } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Separator, Text, VStack } from '@/components/ui';
import { useToday } from '@/hooks';
import { formatDateWithContext, getSkillRatingLabel } from '@/i18n';
import { joinDetails } from '../grantText';
import { MoodBadge } from './MoodBadge';
import { ValueList, type LabeledValue } from './ValueList';

export function SharedCard({ card }: { card: DiaryCard }): ReactElement {
  const { t } = useTranslation(['sharing', 'common']);
  const today = useToday();

  function describeTarget({ label, rating, acted }: EntryTarget): LabeledValue {
    const value = joinDetails([
      rating !== null && t('preview.rating', { rating }),
      acted !== null && t(acted ? 'preview.acted' : 'preview.notActed'),
    ]);
    return { label, value: value || t('preview.unanswered') };
  }

  function describeSkill({ label, rating, voiceCheckIns }: EntrySkill): LabeledValue {
    const details = joinDetails([
      rating !== null && getSkillRatingLabel(rating),
      voiceCheckIns.length > 0 && t('preview.voice'),
    ]);
    return { label, details, value: rating === null ? t('preview.unanswered') : String(rating) };
  }

  function describeActivity({ label, unit, value }: EntryActivity): LabeledValue {
    if (value === null) return { label, value: t('preview.unanswered') };
    if (unit === 'minutes') return { label, value: t('preview.minutes', { count: value }) };
    return { label, value: value > 0 ? t('common:yes') : t('common:no') };
  }

  return (
    <Card
      title={formatDateWithContext(card.date, today)}
      accessory={<MoodBadge mood={card.entry.mood} />}
    >
      <ValueList
        title={t('preview.targets')}
        tone="accent"
        values={card.targets.map(describeTarget)}
      />
      <ValueList
        title={t('preview.skills')}
        tone="success"
        values={card.skills.map(describeSkill)}
      />
      <ValueList
        title={t('preview.activities')}
        tone="info"
        values={card.activities.map(describeActivity)}
      />
      {card.entry.note !== null && (
        <>
          <Separator />
          <VStack gap="sm">
            <Text variant="overline" tone="secondary">
              {t('preview.note')}
            </Text>
            <Text variant="label" font="regular">
              {card.entry.note}
            </Text>
          </VStack>
        </>
      )}
    </Card>
  );
}
