import { getEntryItemId } from '@midpath/core';
import { useNavigationState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui';
import { useCardDate, useSkillsById, useToast, useToday } from '@/hooks';
import { formatDate } from '@/i18n';
import { useAppSelector, useRow } from '@/store';
import { SkillRatingSheet } from './SkillRatingSheet';

interface UsedSkillButtonProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  skillId: string;
}

/** "I used this", which opens the rating sheet for the current card. It needs an open, unlocked account. */
export function UsedSkillButton(props: UsedSkillButtonProps): ReactElement | null {
  // The lock and crash screens have a navigator of their own, without the account's routes.
  const hasAccountRoutes = useNavigationState(({ routeNames }) =>
    routeNames.includes('SkillDetail'),
  );
  const isAccountOpen = useAppSelector(
    ({ session }) => session.status === 'signedIn' && !session.isLocked,
  );
  return hasAccountRoutes && isAccountOpen ? <RateSkillButton {...props} /> : null;
}

function RateSkillButton({
  skillId,
  label,
  ...buttonProps
}: UsedSkillButtonProps): ReactElement | null {
  const { t } = useTranslation('skillRating');
  const showToast = useToast();
  const today = useToday();
  const date = useCardDate();
  const skill = useSkillsById().get(skillId);
  const answer = useRow('entrySkills', getEntryItemId(date, skillId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!skill) return null;

  const rating = answer?.deletedAt === null ? answer.rating : null;
  const ratedLabel = t(label === undefined ? 'usedAndRated' : 'rated', { rating });
  const savedMessage = t(date === today ? 'savedToday' : 'savedOnWeekday', {
    name: skill.name,
    day: formatDate(date, 'weekday'),
  });
  return (
    <>
      <Button
        variant="tinted"
        tone="success"
        icon={rating === null ? 'checkmark' : 'checkmark-circle'}
        {...buttonProps}
        label={rating === null ? (label ?? t('used')) : ratedLabel}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SkillRatingSheet
          skill={skill}
          date={date}
          onRated={(newRating) => newRating !== null && showToast({ message: savedMessage })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
