import { MAX_STARTER_ITEM_COUNT } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { ItemPicker, StandardCardChecklist } from '@/features/cardItems';
import { spacing } from '@/theme';
import { DaysStep } from './DaysStep';
import { ReminderStep } from './ReminderStep';
import type { SectionStates, SetupDraft } from './setupDraft';
import { SkillsStep } from './SkillsStep';

interface SetupStepContentProps {
  draft: SetupDraft;
  states: SectionStates;
  onChange: (changes: Partial<SetupDraft>) => void;
}

export function SetupStepContent({ draft, states, onChange }: SetupStepContentProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { step } = draft;
  switch (step) {
    case 'card':
      return (
        <>
          <StandardCardChecklist
            states={[states.targets, states.activities]}
            omittedIds={draft.omittedStandardIds}
            onChange={(omittedStandardIds) => onChange({ omittedStandardIds })}
          />
          <Text variant="caption" tone="secondary" style={{ paddingHorizontal: spacing.xs }}>
            {t('card.allowance', { limit: MAX_STARTER_ITEM_COUNT })}
          </Text>
        </>
      );
    case 'targets':
    case 'activities':
      return (
        <ItemPicker
          state={states[step]}
          selection={draft[step]}
          onChange={(selection) => onChange({ [step]: selection })}
        />
      );
    case 'skills':
      return (
        <SkillsStep skillIds={draft.skillIds} onChange={(skillIds) => onChange({ skillIds })} />
      );
    case 'days':
      return <DaysStep days={draft} onChange={onChange} />;
    case 'reminder':
      return (
        <ReminderStep
          time={draft.reminderTime}
          onChange={(reminderTime) => onChange({ reminderTime })}
        />
      );
  }
}
