import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/hooks';
import { getCrisisSkill } from '@content/crisis';
import { BreathingGuide } from './BreathingGuide';
import { SkillCaution } from './SkillCaution';
import { SkillCompletion } from './SkillCompletion';
import { StepGuide } from './StepGuide';

export function CrisisSkillScreen({ route }: ScreenProps<'CrisisSkill'>): ReactElement {
  const skill = getCrisisSkill(route.params.skillId);
  const [isCautionAccepted, setIsCautionAccepted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  if (skill.caution && !isCautionAccepted) {
    return (
      <SkillCaution
        skillTitle={skill.title}
        caution={skill.caution}
        onAccept={() => setIsCautionAccepted(true)}
      />
    );
  }
  if (isFinished)
    return <SkillCompletion skillTitle={skill.title} onRepeat={() => setIsFinished(false)} />;

  const Guide = skill.id === 'paced-breathing' ? BreathingGuide : StepGuide;
  return <Guide skill={skill} onFinish={() => setIsFinished(true)} />;
}
