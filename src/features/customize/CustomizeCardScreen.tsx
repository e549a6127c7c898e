import type { ReactElement } from 'react';
import { useRefresh, type ScreenProps } from '@/hooks';
import { LabeledItemSection } from './LabeledItemSection';
import { SkillSection } from './SkillSection';

const COLLECTIONS = ['users', 'targets', 'activities', 'cardSkills', 'skills'] as const;

export function CustomizeCardScreen({ route }: ScreenProps<'CustomizeCard'>): ReactElement {
  const section = route.params?.section ?? 'targets';
  useRefresh(COLLECTIONS);
  return section === 'skills' ? (
    <SkillSection />
  ) : (
    <LabeledItemSection key={section} section={section} />
  );
}
