import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, OptionRow, Sheet, Text, TextButton, VStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { getSkillRatingLabel } from '@/i18n';
import { spacing } from '@/theme';
import type { CardSkillItem } from '../selectors';

const RATING_GROUPS = [
  { name: 'unused', ratings: [0, 1, 2] },
  { name: 'effort', ratings: [3, 4, 5] },
  { name: 'natural', ratings: [6, 7] },
] as const;

interface SkillRatingSheetProps {
  skill: CardSkillItem;
  rating: number | null;
  onChange: (rating: number | null) => void;
  onClose: () => void;
}

export function SkillRatingSheet({
  skill,
  rating,
  onChange,
  onClose,
}: SkillRatingSheetProps): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const navigation = useAppNavigation();

  function selectRating(value: number | null): void {
    onChange(value === rating ? null : value);
    onClose();
  }

  function openSkill(): void {
    onClose();
    navigation.navigate('SkillDetail', { skillId: skill.id });
  }

  return (
    <Sheet
      overline={t(`common:modules.${skill.module}`)}
      title={skill.name}
      onClose={onClose}
      footer={
        <HStack
          justify="space-between"
          gap="lg"
          style={{ paddingHorizontal: spacing.sm, paddingVertical: spacing.md }}
        >
          {!skill.archived && <TextButton label={t('skills.about')} onPress={openSkill} />}
          {rating !== null && (
            <TextButton
              tone="secondary"
              label={t('common:clear')}
              onPress={() => selectRating(null)}
            />
          )}
        </HStack>
      }
    >
      {RATING_GROUPS.map(({ name, ratings }) => (
        <VStack
          key={name}
          role="radiogroup"
          aria-label={t(`skills.groups.${name}`)}
          style={{ gap: spacing.xs + 2 }}
        >
          <Text variant="overline" tone="secondary" style={{ paddingHorizontal: spacing.xs }}>
            {t(`skills.groups.${name}`)}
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
    </Sheet>
  );
}
