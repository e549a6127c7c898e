import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { usePauseMeditation } from '@/features/meditations';
import { useAppNavigation, type ScreenProps } from '@/hooks';
import { useServices } from '@/services';
import { getCrisisGuide } from '@content/crisis';
import { BreathingGuide } from './BreathingGuide';
import { GuideCaution } from './GuideCaution';
import { GuideCompletion } from './GuideCompletion';
import { StepGuide } from './StepGuide';
import { SuicideCheck } from './SuicideCheck';

export function CrisisGuideScreen({ route }: ScreenProps<'CrisisGuide'>): ReactElement {
  const { guideId, hidesUsedButton = false } = route.params;
  const guide = getCrisisGuide(guideId);
  const navigation = useAppNavigation();
  const [stage, setStage] = useState<'caution' | 'steps' | 'finished'>('caution');
  useFocusEffect(useServices().keepScreenAwake);
  usePauseMeditation();

  const cautionProps = {
    guide,
    onContinue: () => setStage('steps'),
    onBreatheInstead: () =>
      navigation.replace('CrisisGuide', { guideId: 'paced-breathing', hidesUsedButton }),
  };
  if (stage === 'caution' && guideId === 'pros-and-cons') return <SuicideCheck {...cautionProps} />;
  if (stage === 'caution' && guide.caution)
    return <GuideCaution {...cautionProps} caution={guide.caution} />;
  if (stage === 'finished') {
    return (
      <GuideCompletion
        guide={guide}
        hidesUsedButton={hidesUsedButton}
        onRepeat={() => setStage('steps')}
      />
    );
  }

  const Guide = guideId === 'paced-breathing' ? BreathingGuide : StepGuide;
  return <Guide guide={guide} onFinish={() => setStage('finished')} />;
}
