import type { BuiltInCrisisItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { SKILL_APPEARANCE } from './skillAppearance';

export function CrisisSkillRow({ skill }: { skill: BuiltInCrisisItem }): ReactElement {
  const navigation = useAppNavigation();
  const { icon, tone } = SKILL_APPEARANCE[skill.id];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={skill.title}
      subtitle={skill.summary}
      onPress={() => navigation.navigate('CrisisSkill', { skillId: skill.id })}
    />
  );
}
