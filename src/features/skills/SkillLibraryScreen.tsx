import {
  createSkillSearch,
  SKILL_MODULES,
  type LibrarySkill,
  type SkillModule,
} from '@midpath/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { CrisisFirstRow, UpdateNotice } from '@/components/states';
import { Button, EmptyState, Icon, ListRow, RowGroup, SearchField } from '@/components/ui';
import {
  useAppNavigation,
  usePaidFeature,
  useRefresh,
  useSkillsById,
  type ScreenProps,
} from '@/hooks';
import { useServices } from '@/services';
import { SkillGroup } from './SkillGroup';

const COLLECTIONS = ['skills', 'cardSkills'] as const;

function SearchResults({ skills }: { skills: LibrarySkill[] }): ReactElement {
  const { t } = useTranslation('skills');
  return skills.length > 0 ? (
    <SkillGroup title={t('resultCount', { count: skills.length })} skills={skills} />
  ) : (
    <EmptyState
      icon="search-outline"
      palette="meadow"
      title={t('noResults.title')}
      message={t('noResults.message')}
    />
  );
}

function CreateSkillRow({ module }: { module: SkillModule | undefined }): ReactElement {
  const { t } = useTranslation('skills');
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const { isUnlocked, runIfUnlocked } = usePaidFeature('customSkills');
  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        trailing={
          isUnlocked ? undefined : <Icon name="lock-closed-outline" tone="secondary" size={18} />
        }
        tone="success"
        title={t('create')}
        subtitle={t('createHint')}
        onPress={() =>
          runIfUnlocked(() => navigation.navigate('SkillEditor', { skillId: createId(), module }))
        }
      />
    </RowGroup>
  );
}

/** Lists one module, or all four. A search always covers all four. */
export function SkillLibraryScreen({ route }: ScreenProps<'SkillLibrary'>): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const navigation = useAppNavigation();
  const skillsById = useSkillsById();
  const skills = useMemo(
    () => [...skillsById.values()].filter((skill) => !skill.archived),
    [skillsById],
  );
  const searchSkills = useMemo(() => createSkillSearch(skills), [skills]);
  const [query, setQuery] = useState('');
  const selectedModule = route.params?.module;
  useRefresh(COLLECTIONS);

  return (
    <StackScreen
      overline={selectedModule && t('title')}
      title={selectedModule ? t(`common:modules.${selectedModule}`) : t('title')}
      subtitle={selectedModule ? t(`moduleIntros.${selectedModule}`) : t('subtitle')}
    >
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      <CrisisFirstRow query={query} />
      {query.trim() === '' ? (
        <>
          <UpdateNotice collections={COLLECTIONS} />
          <CreateSkillRow module={selectedModule} />
          {(selectedModule ? [selectedModule] : SKILL_MODULES).map((module) => (
            <SkillGroup
              key={module}
              title={selectedModule ? undefined : t(`common:modules.${module}`)}
              skills={skills.filter((skill) => skill.module === module)}
            />
          ))}
          {selectedModule && (
            <Button
              variant="tinted"
              label={t('showAll')}
              onPress={() => navigation.push('SkillLibrary')}
            />
          )}
        </>
      ) : (
        <SearchResults skills={searchSkills(query)} />
      )}
    </StackScreen>
  );
}
