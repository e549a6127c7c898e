import { getEntryItemId, isEqualValue, isSkillUsed, SKILL_MODULES } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, HStack, Text, VStack } from '@/components/ui';
import { SkillPickerSheet, SkillRatingSheet } from '@/features/skillRating';
import { VoiceCheckInBadge } from '@/features/voice';
import { useAppNavigation, useSkillsById } from '@/hooks';
import { useRow, useRowSelector } from '@/store';
import { selectDayRows, selectSkillItems, type CardSkillItem } from '../selectors';

const MAX_UNGROUPED_SKILL_COUNT = 8;

export function SkillsSection({ date }: { date: string }): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const navigation = useAppNavigation();
  const skillsById = useSkillsById();
  const skills = useRowSelector(
    ['cardSkills', 'entrySkills'],
    (state) => selectSkillItems(state, date, skillsById),
    isEqualValue,
  );
  const isGrouped = skills.length > MAX_UNGROUPED_SKILL_COUNT;
  const modules = isGrouped
    ? SKILL_MODULES.filter((name) => skills.some(({ module }) => module === name))
    : [];

  function renderChip(skill: CardSkillItem): ReactElement {
    return <SkillChip key={skill.id} date={date} skill={skill} />;
  }

  return (
    <Card
      title={t('skills.title')}
      accessory={
        <HStack gap="sm" wrap>
          <VoiceCheckInBadge date={date} />
          <UsedSkillCount date={date} />
        </HStack>
      }
    >
      {skills.length === 0 && (
        <Text variant="label" font="regular" tone="secondary">
          {t('skills.empty')}
        </Text>
      )}
      {modules.map((module) => (
        <VStack key={module} gap="sm">
          <Text variant="overline" tone="secondary" role="heading">
            {t(`common:modules.${module}`)}
          </Text>
          <HStack gap="sm" wrap>
            {skills.filter((skill) => skill.module === module).map(renderChip)}
          </HStack>
        </VStack>
      ))}
      <HStack gap="sm" wrap>
        {!isGrouped && skills.map(renderChip)}
        {skills.length === 0 && (
          <Chip
            isSelected
            tone="success"
            icon="add"
            label={t('skills.choose')}
            onPress={() => navigation.navigate('SkillLibrary')}
          />
        )}
        <AnotherSkillChip date={date} />
      </HStack>
    </Card>
  );
}

function UsedSkillCount({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation('today');
  const count = useRowSelector(
    ['entrySkills'],
    (state) =>
      selectDayRows(state, 'entrySkills', date).filter(({ rating }) => isSkillUsed(rating)).length,
  );
  if (count === 0) return null;
  return (
    <Text variant="caption" tone="secondary">
      {t('skills.usedCount', { count })}
    </Text>
  );
}

/** A rating shows the name that it was recorded under. A new rating is recorded under the current name. */
function SkillChip({ date, skill }: { date: string; skill: CardSkillItem }): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const answer = useRow('entrySkills', getEntryItemId(date, skill.id));
  const rating = answer?.rating ?? null;
  const name = answer && rating !== null ? answer.label : skill.name;
  const label = skill.archived ? t('common:archivedLabel', { label: name }) : name;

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

/** Rates any skill of the library for this day only. */
function AnotherSkillChip({ date }: { date: string }): ReactElement {
  const { t } = useTranslation('today');
  const [isPicking, setIsPicking] = useState(false);
  const [skill, setSkill] = useState<CardSkillItem | null>(null);

  function selectSkill(selectedSkill: CardSkillItem): void {
    setIsPicking(false);
    setSkill(selectedSkill);
  }

  return (
    <>
      <Chip
        isSelected
        tone="info"
        icon="add"
        label={t('skills.another')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <SkillPickerSheet onSelect={selectSkill} onClose={() => setIsPicking(false)} />}
      {skill && <SkillRatingSheet skill={skill} date={date} onClose={() => setSkill(null)} />}
    </>
  );
}
