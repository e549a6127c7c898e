import { getEntryItemId, type SkillItem } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Notice, OptionRow, Sheet, Text, TextButton, VStack } from '@/components/ui';
import { useAppNavigation, useCardDate, useSaveAnswer, useToday } from '@/hooks';
import { formatDateWithContext, getSkillRatingLabel } from '@/i18n';
import { selectDeletedCard, useAppSelector, useRow } from '@/store';
import { spacing } from '@/theme';

const RATING_GROUPS = [
  { name: 'unused', ratings: [0, 1, 2] },
  { name: 'effort', ratings: [3, 4, 5] },
  { name: 'natural', ratings: [6, 7] },
] as const;

interface SkillRatingSheetProps {
  skill: SkillItem & { archived: boolean };
  /** Defaults to `useCardDate()`. The skill need not be one of the card's regular skills. */
  date?: string;
  /** Called once a new rating, or null for a cleared one, is saved. */
  onRated?: (rating: number | null) => void;
  onClose: () => void;
}

export function SkillRatingSheet({
  skill,
  date: requestedDate,
  onRated,
  onClose,
}: SkillRatingSheetProps): ReactElement {
  const { t } = useTranslation(['skillRating', 'common']);
  const navigation = useAppNavigation();
  const today = useToday();
  const cardDate = useCardDate();
  // Fixed, so that midnight does not change the card under an open sheet.
  const [date] = useState(requestedDate ?? cardDate);
  const saveAnswer = useSaveAnswer(date);
  const answer = useRow('entrySkills', getEntryItemId(date, skill.id));
  const isCardDeleted = useAppSelector((state) => selectDeletedCard(state, date) !== undefined);
  const rating = isCardDeleted ? null : (answer?.rating ?? null);

  async function selectRating(value: number | null): Promise<void> {
    const newRating = value === rating ? null : value;
    onClose();
    if (await saveAnswer({ type: 'skill', skill, rating: newRating })) onRated?.(newRating);
  }

  function openSkill(): void {
    onClose();
    navigation.navigate('SkillDetail', { skillId: skill.id });
  }

  return (
    <Sheet
      overline={
        date === today
          ? t(`common:modules.${skill.module}`)
          : t('forDate', { date: formatDateWithContext(date, today) })
      }
      title={skill.name}
      onClose={onClose}
    >
      {isCardDeleted && <Notice isStatic isCompact message={t('restoresCard')} />}
      {RATING_GROUPS.map(({ name, ratings }) => (
        <VStack
          key={name}
          role="radiogroup"
          aria-label={t(`groups.${name}`)}
          style={{ gap: spacing.xs + 2 }}
        >
          <Text variant="overline" tone="secondary">
            {t(`groups.${name}`)}
          </Text>
          {ratings.map((value) => (
            <OptionRow
              key={value}
              tone="success"
              prefix={String(value)}
              label={getSkillRatingLabel(value)}
              isSelected={value === rating}
              onPress={() => selectRating(value)}
            />
          ))}
        </VStack>
      ))}
      <HStack justify="space-between" gap="lg" style={{ paddingVertical: spacing.xs }}>
        {!skill.archived && <TextButton label={t('about')} onPress={openSkill} />}
        {rating !== null && (
          <TextButton
            tone="secondary"
            label={t('common:clear')}
            onPress={() => selectRating(null)}
          />
        )}
      </HStack>
    </Sheet>
  );
}
