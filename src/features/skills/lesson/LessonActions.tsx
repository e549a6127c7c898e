import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, HStack, IconButton, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { UsedSkillButton } from '@/features/skillRating';
import { spacing, useIsLargeText, useIsNarrowScreen } from '@/theme';
import { listSkillExercises, useStartExercise } from '../exercises';
import { useCardSkill } from '../useCardSkill';

const EXERCISE_ICONS = {
  worksheet: 'reader-outline',
  guide: 'play-outline',
  meditation: 'headset-outline',
} as const;

const FOOTER_BUTTON_STYLE = {
  flexGrow: 1,
  minWidth: '42%',
  paddingHorizontal: spacing.md,
} as const;

interface CardToggleButtonProps {
  skillId: string;
  /** For a header that has another action. */
  isIconOnly: boolean;
}

export function CardToggleButton({ skillId, isIconOnly }: CardToggleButtonProps): ReactElement {
  const { t } = useTranslation('skills');
  const { isOnCard, toggleSkill } = useCardSkill(skillId);
  const isLargeText = useIsLargeText();
  const isHeaderCrowded = useIsNarrowScreen() || isLargeText || isIconOnly;
  const props = {
    icon: isOnCard ? 'checkmark' : 'add',
    tone: isOnCard ? 'success' : undefined,
    label: t(isOnCard ? 'card.added' : 'card.add'),
    accessibilityHint: isOnCard ? t('card.removeHint') : undefined,
    onPress: toggleSkill,
  } as const;
  if (isHeaderCrowded) return <IconButton {...props} />;
  return (
    <Button
      isCompact
      variant={isOnCard ? 'tinted' : 'card'}
      style={{ flexShrink: 1, gap: spacing.xs, paddingHorizontal: spacing.md }}
      {...props}
    />
  );
}

export const LessonFooter = memo(function LessonFooter({
  skillId,
}: {
  skillId: string;
}): ReactElement {
  const { t } = useTranslation('skills');
  const startExercise = useStartExercise();
  const [mainExercise] = listSkillExercises(skillId);
  return (
    <HStack align="stretch" gap="sm" wrap>
      <UsedSkillButton
        skillId={skillId}
        variant={mainExercise ? 'card' : 'filled'}
        tone="neutral"
        icon={undefined}
        style={FOOTER_BUTTON_STYLE}
      />
      {mainExercise && (
        <Button
          label={t('exercises.start')}
          style={FOOTER_BUTTON_STYLE}
          onPress={() => startExercise(mainExercise)}
        />
      )}
    </HStack>
  );
});

/** Lists a skill's exercises if it has more than the one that `LessonFooter` starts. */
export const ExerciseList = memo(function ExerciseList({
  skillId,
}: {
  skillId: string;
}): ReactElement | null {
  const { t } = useTranslation('skills');
  const startExercise = useStartExercise();
  const exercises = listSkillExercises(skillId);
  if (exercises.length < 2) return null;
  return (
    <>
      <SectionHeader title={t('exercises.title')} />
      <RowGroup>
        {exercises.map(({ kind, id, title, minuteCount }) => (
          <ListRow
            key={`${kind}/${id}`}
            icon={EXERCISE_ICONS[kind]}
            title={title}
            subtitle={t(`exercises.${kind}`, { minuteCount })}
            onPress={() => startExercise({ kind, id })}
          />
        ))}
      </RowGroup>
    </>
  );
});
