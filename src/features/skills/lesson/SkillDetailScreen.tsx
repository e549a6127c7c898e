import { isBuiltInSkill, type LibrarySkill } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { EmptyState, IconButton, Notice } from '@/components/ui';
import { SetHomeworkButton } from '@/features/homework';
import { SkillResults } from '@/features/worksheets';
import { useAppNavigation, useRefresh, useSkillsById, type ScreenProps } from '@/hooks';
import { getSerifWordCount } from '../getSerifWordCount';
import { useSkillRecords } from '../useSkillRecords';
import { DeleteSkillButton } from './DeleteSkillButton';
import { CardToggleButton, ExerciseList, LessonFooter } from './LessonActions';
import { BuiltInSkillLesson, CustomSkillLesson } from './SkillLesson';
import { SkillRecordCard } from './SkillRecordCard';

const COLLECTIONS = ['users', 'diaryEntries', 'entrySkills'] as const;

export function SkillDetailScreen({ route }: ScreenProps<'SkillDetail'>): ReactElement {
  const { t } = useTranslation('skills');
  const navigation = useAppNavigation();
  const skill = useSkillsById().get(route.params.skillId);
  useRefresh(COLLECTIONS);

  if (skill) return <SkillDetail key={skill.id} skill={skill} />;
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

function SkillDetail({ skill }: { skill: LibrarySkill }): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const navigation = useAppNavigation();
  const { getRecord, ...recordLoad } = useSkillRecords();
  const { id: skillId, name, archived } = skill;
  const record = getRecord(skillId);
  const moduleName = t(`common:modules.${skill.module}`);
  const isEditable = !isBuiltInSkill(skill) && !archived;

  return (
    <StackScreen
      overline={
        record.helpedDayCount > 0
          ? t('record.overline', { moduleName, ...record, count: record.usedDayCount })
          : moduleName
      }
      title={archived ? t('common:archivedLabel', { label: name }) : name}
      serifWordCount={getSerifWordCount(name)}
      subtitle={isBuiltInSkill(skill) ? undefined : t('ownSkill')}
      actions={
        <>
          {isEditable && (
            <IconButton
              icon="create-outline"
              label={t('editor.editTitle')}
              onPress={() => navigation.navigate('SkillEditor', { skillId })}
            />
          )}
          {!archived && <CardToggleButton skillId={skillId} isIconOnly={isEditable} />}
        </>
      }
      footer={!archived && <LessonFooter skillId={skillId} />}
    >
      {archived && <Notice isStatic icon="archive-outline" message={t('detail.archived')} />}
      {isBuiltInSkill(skill) ? (
        <BuiltInSkillLesson skill={skill} />
      ) : (
        <CustomSkillLesson skill={skill} />
      )}
      <ExerciseList skillId={skillId} />
      {!archived && <SetHomeworkButton skillId={skillId} />}
      <SkillRecordCard record={record} load={recordLoad} />
      <SkillResults skillId={skillId} />
      {isEditable && <DeleteSkillButton skill={skill} />}
    </StackScreen>
  );
}
