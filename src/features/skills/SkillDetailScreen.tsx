import { isBuiltInSkill } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, EmptyState, IconButton, Notice } from '@/components/ui';
import { useAppNavigation, useSkillsById, type ScreenProps } from '@/hooks';
import { DeleteSkillButton } from './DeleteSkillButton';
import { BuiltInSkillLesson, CustomSkillLesson } from './SkillLesson';
import { SkillRecordCard } from './SkillRecordCard';
import { useCardSkill } from './useCardSkill';

function CardToggleButton({ skillId }: { skillId: string }): ReactElement {
  const { t } = useTranslation('skills');
  const { isOnCard, toggleSkill } = useCardSkill(skillId);
  return (
    <Button
      variant={isOnCard ? 'tinted' : 'filled'}
      icon={isOnCard ? 'remove' : 'add'}
      label={isOnCard ? t('card.remove') : t('card.add')}
      onPress={toggleSkill}
    />
  );
}

export function SkillDetailScreen({ route }: ScreenProps<'SkillDetail'>): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const navigation = useAppNavigation();
  const { skillId } = route.params;
  const skill = useSkillsById().get(skillId);

  if (!skill) {
    return (
      <StackScreen>
        <EmptyState
          icon="leaf-outline"
          palette="meadow"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
          action={{ label: t('showAll'), onPress: () => navigation.replace('SkillLibrary') }}
        />
      </StackScreen>
    );
  }

  const isEditable = !isBuiltInSkill(skill) && !skill.archived;
  return (
    <StackScreen
      overline={t(`common:modules.${skill.module}`)}
      title={skill.archived ? t('common:archivedLabel', { label: skill.name }) : skill.name}
      // An acronym such as DEAR MAN stays in one typeface.
      serifWordCount={skill.name === skill.name.toUpperCase() ? 0 : 1}
      subtitle={isBuiltInSkill(skill) ? skill.summary : t('ownSkill')}
      actions={
        isEditable && (
          <IconButton
            icon="create-outline"
            label={t('editor.editTitle')}
            onPress={() => navigation.navigate('SkillEditor', { skillId })}
          />
        )
      }
      footer={!skill.archived && <CardToggleButton skillId={skillId} />}
    >
      {skill.archived && <Notice icon="archive-outline" message={t('detail.archived')} />}
      <SkillRecordCard skillId={skillId} />
      {isBuiltInSkill(skill) ? (
        <BuiltInSkillLesson skill={skill} />
      ) : (
        <CustomSkillLesson skill={skill} />
      )}
      {isEditable && <DeleteSkillButton skill={skill} />}
    </StackScreen>
  );
}
