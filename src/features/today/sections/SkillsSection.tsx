import { getEntryItemId, isEqualValue, isSkillUsed } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, HStack } from '@/components/ui';
import { SkillRatingSheet } from '@/features/skillRating';
import { VoiceCheckInBadge } from '@/features/voice';
import { useAppNavigation, useSkillsById } from '@/hooks';
import { selectRow, useAppSelector } from '@/store';
import { selectSkillItems, type CardDay, type CardSkillItem } from '../selectors';
import { EmptySection } from './EmptySection';

export function SkillsSection(day: CardDay): ReactElement {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const skillsById = useSkillsById();
  const skills = useAppSelector((state) => selectSkillItems(state, day, skillsById), isEqualValue);

  if (skills.length === 0) {
    return (
      <EmptySection
        title={t('skills.title')}
        message={t('skills.empty')}
        actionLabel={t('skills.choose')}
        tone="success"
        onPress={() => navigation.navigate('SkillLibrary')}
      />
    );
  }
  return (
    <Card title={t('skills.title')} accessory={<VoiceCheckInBadge date={day.date} />}>
      <HStack gap="sm" wrap>
        {skills.map((skill) => (
          <SkillChip key={skill.id} date={day.date} skill={skill} />
        ))}
      </HStack>
    </Card>
  );
}

function SkillChip({ date, skill }: { date: string; skill: CardSkillItem }): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rating = useAppSelector(
    (state) => selectRow(state, 'entrySkills', getEntryItemId(date, skill.id))?.rating ?? null,
  );
  const label = skill.archived ? t('common:archivedLabel', { label: skill.name }) : skill.name;

  return (
    <>
      <Chip
        label={label}
        aria-label={
          rating === null ? t('skills.unrated', { label }) : t('skills.rated', { label, rating })
        }
        value={rating?.toString()}
        tone="success"
        isSelected={isSkillUsed(rating)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SkillRatingSheet skill={skill} date={date} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
