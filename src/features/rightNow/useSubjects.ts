import { listTargetSubjects, type RightNowSubject } from '@midpath/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRows } from '@/store';
import { BUILT_IN_TARGETS } from '@content/cardItems';
import { FEATURED_TARGET_IDS, OFFERED_TARGET_IDS } from '@content/rightNow';

export interface Subjects extends Record<'featured' | 'emotions' | 'urges', RightNowSubject[]> {
  conflict: RightNowSubject;
}

/** Returns a subject that no card item records. */
function buildGenericSubject(group: RightNowSubject['group'], label: string): RightNowSubject {
  return {
    id: `generic/${group}`,
    label,
    group,
    isLifeThreatening: false,
    target: null,
    builtInId: null,
  };
}

function isFeatured({ builtInId }: RightNowSubject): boolean {
  return builtInId !== null && FEATURED_TARGET_IDS.includes(builtInId);
}

export function useSubjects(): Subjects {
  const { t } = useTranslation('rightNow');
  const ownTargets = useRows('targets');
  return useMemo(() => {
    const subjects = listTargetSubjects(ownTargets, BUILT_IN_TARGETS, OFFERED_TARGET_IDS);
    return {
      featured: subjects.filter(isFeatured),
      emotions: [
        ...subjects.filter((subject) => subject.group === 'emotion' && !isFeatured(subject)),
        buildGenericSubject('emotion', t('picker.otherEmotion')),
      ],
      urges: [
        ...subjects.filter(({ group }) => group === 'urge'),
        buildGenericSubject('urge', t('picker.otherUrge')),
      ],
      conflict: buildGenericSubject('conflict', t('picker.conflict')),
    };
  }, [ownTargets, t]);
}
