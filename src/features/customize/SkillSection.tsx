import { sortByOrder } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useSkillsById } from '@/hooks';
import { useRows } from '@/store';
import type { SectionItem } from './SectionItemRow';
import { SectionEditor } from './SectionEditor';

export function SkillSection(): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useAppNavigation();
  const skillsById = useSkillsById();
  const items = sortByOrder(useRows('cardSkills')).flatMap((row): SectionItem | [] => {
    const skill = skillsById.get(row.skillId);
    if (!skill || skill.archived) return [];
    return {
      id: row.id,
      row,
      label: skill.name,
      description: t(`modules.${skill.module}`),
      onEdit: skill.isCustom
        ? () => navigation.navigate('SkillEditor', { skillId: skill.id })
        : undefined,
    };
  });
  return (
    <SectionEditor
      section="skills"
      items={items}
      onAdd={() => navigation.navigate('SkillLibrary')}
    />
  );
}
