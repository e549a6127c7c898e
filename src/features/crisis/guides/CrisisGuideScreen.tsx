import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/hooks';
import { getCrisisGuide } from '@content/crisis';
import { BreathingGuide } from './BreathingGuide';
import { GuideCaution } from './GuideCaution';
import { GuideCompletion } from './GuideCompletion';
import { StepGuide } from './StepGuide';

export function CrisisGuideScreen({ route }: ScreenProps<'CrisisGuide'>): ReactElement {
  const guide = getCrisisGuide(route.params.guideId);
  const [isCautionAccepted, setIsCautionAccepted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  if (guide.caution && !isCautionAccepted) {
    return (
      <GuideCaution
        skillTitle={guide.title}
        caution={guide.caution}
        onAccept={() => setIsCautionAccepted(true)}
      />
    );
  }
  if (isFinished)
    return <GuideCompletion skillTitle={guide.title} onRepeat={() => setIsFinished(false)} />;

  const Guide = guide.id === 'paced-breathing' ? BreathingGuide : StepGuide;
  return <Guide guide={guide} onFinish={() => setIsFinished(true)} />;
}
