import type { BuiltInCrisisItem } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, VStack } from '@/components/ui';
import { PlanAndContacts } from '../PlanAndContacts';
import { GuideArtwork } from './GuideArtwork';
import { GuideFrame } from './GuideFrame';
import { StepContent } from './StepContent';

interface SuicideCheckProps {
  guide: BuiltInCrisisItem;
  onContinue: () => void;
  onBreatheInstead: () => void;
}

/** Precedes Pros and Cons. After "yes" there is no way on to its steps. */
export function SuicideCheck({
  guide,
  onContinue,
  onBreatheInstead,
}: SuicideCheckProps): ReactElement {
  const { t } = useTranslation('crisis');
  const [hasSuicidalThoughts, setHasSuicidalThoughts] = useState(false);

  if (hasSuicidalThoughts) {
    return (
      <GuideFrame
        key="help"
        guide={guide}
        title={t('suicideCheck.helpTitle')}
        subtitle={t('suicideCheck.helpSubtitle')}
      >
        <PlanAndContacts />
        <Button variant="card" label={t('suicideCheck.breathe')} onPress={onBreatheInstead} />
      </GuideFrame>
    );
  }
  return (
    <GuideFrame
      guide={guide}
      footer={
        <VStack gap="sm">
          <Button label={t('suicideCheck.yes')} onPress={() => setHasSuicidalThoughts(true)} />
          <Button variant="card" label={t('suicideCheck.no')} onPress={onContinue} />
        </VStack>
      }
    >
      <StepContent
        step={{ instruction: t('suicideCheck.question'), detail: t('suicideCheck.caution') }}
      >
        <GuideArtwork guideId={guide.id} />
      </StepContent>
    </GuideFrame>
  );
}
