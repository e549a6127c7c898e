import { getLocalTime, isSkillUsed, type EntrySkill, type VoiceCheckIn } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Badge, HStack, Separated, Sheet, Text, VStack } from '@/components/ui';
import { formatTime } from '@/i18n';
import { useServices } from '@/services';
import { useAppSelector } from '@/store';
import { selectCheckedInSkills } from './selectors';

export function CheckInSummarySheet({
  date,
  onClose,
}: {
  date: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('voice');
  const rows = useAppSelector((state) => selectCheckedInSkills(state, date), shallowEqual);
  return (
    <Sheet
      overline={t('summary.skillCount', { count: rows.length })}
      title={t('summary.title')}
      onClose={onClose}
    >
      <Separated>
        {rows.map((row) => (
          <SkillSummary key={row.id} row={row} />
        ))}
        <Text variant="caption" tone="secondary">
          {t('summary.footnote')}
        </Text>
      </Separated>
    </Sheet>
  );
}

function SkillSummary({ row }: { row: EntrySkill }): ReactElement {
  const { t } = useTranslation('voice');
  const { clock, locale } = useServices();

  function describeCheckIn({ rating, previousRating, checkedInAt }: VoiceCheckIn): string {
    const localTime = getLocalTime(new Date(checkedInAt), clock.getTimeZone());
    const values = {
      time: formatTime(localTime, locale.uses24HourClock()),
      rating,
      previousRating,
    };
    if (previousRating === null) return t('summary.added', values);
    return rating > previousRating ? t('summary.raised', values) : t('summary.kept', values);
  }

  return (
    <VStack gap="xs">
      <HStack justify="space-between" gap="sm" wrap>
        <Text variant="heading">{row.label}</Text>
        <Badge
          tone={isSkillUsed(row.rating) ? 'success' : 'neutral'}
          label={
            row.rating === null
              ? t('summary.cleared')
              : t('summary.current', { rating: row.rating })
          }
        />
      </HStack>
      {row.voiceCheckIns.map((checkIn) => (
        <Text key={checkIn.checkedInAt} variant="label" font="regular" tone="secondary">
          {describeCheckIn(checkIn)}
        </Text>
      ))}
    </VStack>
  );
}
