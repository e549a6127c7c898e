import {
  roundToMinutes,
  type CrisisGuideId,
  type ExerciseReference,
  type Worksheet,
} from '@midpath/core';
import { useOpenMeditation } from '@/features/meditations';
import { useAppNavigation } from '@/hooks';
import { listSkillGuides } from '@content/crisis';
import { BUILT_IN_PRACTICES, listSkillMeditations } from '@content/meditations';
import { listSkillWorksheets } from '@content/worksheets';

export interface Exercise extends ExerciseReference {
  kind: Exclude<ExerciseReference['kind'], 'lesson'>;
  title: string;
  minuteCount: number;
}

function describeWorksheet({ id, title, durationMinutes }: Worksheet): Exercise {
  return { kind: 'worksheet', id, title, minuteCount: durationMinutes };
}

/** Returns the skill's own worksheets, its guides, its meditations, and then worksheets that only include it. */
export function listSkillExercises(skillId: string): Exercise[] {
  const worksheets = listSkillWorksheets(skillId);
  return [
    ...worksheets.filter(({ skillIds }) => skillIds[0] === skillId).map(describeWorksheet),
    ...listSkillGuides(skillId).map(({ id, title, durationMin }): Exercise => ({
      kind: 'guide',
      id,
      title,
      minuteCount: durationMin,
    })),
    ...listSkillMeditations(skillId).map(({ id, title, durationSec }): Exercise => ({
      kind: 'meditation',
      id,
      title,
      minuteCount: roundToMinutes(durationSec),
    })),
    ...worksheets.filter(({ skillIds }) => skillIds[0] !== skillId).map(describeWorksheet),
  ];
}

/** Returns a function that opens an exercise above the current screen. `guideOptions` apply to a guide. */
export function useStartExercise(guideOptions?: {
  hidesUsedButton: boolean;
}): (exercise: ExerciseReference) => void {
  const navigation = useAppNavigation();
  const openMeditation = useOpenMeditation();
  return ({ kind, id }) => {
    switch (kind) {
      case 'lesson':
        return navigation.navigate('SkillDetail', { skillId: id });
      case 'worksheet':
        return navigation.navigate('Worksheet', { worksheetId: id });
      case 'guide':
        return navigation.navigate('CrisisGuide', {
          guideId: id as CrisisGuideId,
          ...guideOptions,
        });
      case 'meditation': {
        const meditation = BUILT_IN_PRACTICES.find((practice) => practice.id === id);
        if (!meditation) throw new RangeError(`no built-in meditation has id=${id}`);
        return void openMeditation(meditation);
      }
    }
  };
}
