import { isBuiltInSkill, type LibrarySkill } from '@midpath/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, IconButton, ListRow, RowGroup, SectionHeader, VStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useCardSkill } from './useCardSkill';

const SkillRow = memo(function SkillRow({ skill }: { skill: LibrarySkill }): ReactElement {
  const { t } = useTranslation('skills');
  const navigation = useAppNavigation();
  const { isOnCard, toggleSkill } = useCardSkill(skill.id);
  return (
    <HStack gap="md">
      <VStack fill>
        <ListRow
          title={skill.name}
          subtitle={isBuiltInSkill(skill) ? skill.summary : t('ownSkill')}
          trailing={false}
          onPress={() => navigation.navigate('SkillDetail', { skillId: skill.id })}
        />
      </VStack>
      <IconButton
        role="checkbox"
        aria-checked={isOnCard}
        label={t('card.toggle', { name: skill.name })}
        icon={isOnCard ? 'checkmark' : 'add'}
        tone={isOnCard ? 'success' : 'neutral'}
        onPress={toggleSkill}
      />
    </HStack>
  );
});

interface SkillGroupProps {
  title?: string;
  skills: LibrarySkill[];
}

export function SkillGroup({ title, skills }: SkillGroupProps): ReactElement {
  return (
    <>
      {title !== undefined && <SectionHeader title={title} />}
      <RowGroup>
        {skills.map((skill) => (
          <SkillRow key={skill.id} skill={skill} />
        ))}
      </RowGroup>
    </>
  );
}
