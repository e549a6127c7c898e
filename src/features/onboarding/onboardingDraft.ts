import {
  buildCreateEdit,
  buildStarterActivityEdits,
  buildStarterTargetEdits,
  buildUpdateEdit,
  type ActivityDetails,
  type RowEdit,
  type TargetDetails,
  type User,
} from '@midpath/core';
import { WEEKDAYS } from '@/i18n';

export const ONBOARDING_STEPS = ['skills', 'targets', 'activities', 'reminder'] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export interface OnboardingDraft {
  step: OnboardingStep;
  skillIds: string[];
  targets: TargetDetails[];
  activities: ActivityDetails[];
  reminderTime: string;
  hasReminder: boolean;
}

export const EMPTY_DRAFT: OnboardingDraft = {
  step: 'skills',
  skillIds: [],
  targets: [],
  activities: [],
  reminderTime: '20:00',
  hasReminder: true,
};

/** What skipping each step leaves in the draft. */
export const SKIPPED_ANSWERS: Record<OnboardingStep, Partial<OnboardingDraft>> = {
  skills: { skillIds: [] },
  targets: { targets: [] },
  activities: { activities: [] },
  reminder: { hasReminder: false },
};

export function buildOnboardingEdits(
  user: User,
  draft: OnboardingDraft,
  createId: () => string,
): RowEdit[] {
  const reminder = {
    type: 'diary' as const,
    time: draft.reminderTime,
    days: WEEKDAYS,
    message: null,
    enabled: true,
  };
  return [
    ...draft.skillIds.map((skillId, order) =>
      buildCreateEdit('cardSkills', skillId, { skillId, order, active: true }),
    ),
    ...buildStarterTargetEdits(user, draft.targets, createId),
    ...buildStarterActivityEdits(user, draft.activities, createId),
    ...(draft.hasReminder ? [buildCreateEdit('reminders', createId(), reminder)] : []),
    buildUpdateEdit('users', user, { onboardingDone: true }),
  ];
}
