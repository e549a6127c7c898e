import { createSkillSearch, isBuiltInSkill, SKILL_MODULES, type LibrarySkill } from '@midpath/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CrisisFirstRow } from '@/components/states';
import {
  ListRow,
  RowGroup,
  SearchField,
  SectionHeader,
  Sheet,
  Text,
  VStack,
} from '@/components/ui';
import { useSkillsById } from '@/hooks';

interface SkillPickerSheetProps {
  /** The caller closes the sheet. */
  onSelect: (skill: LibrarySkill) => void;
  onClose: () => void;
}

type SkillListProps = Pick<SkillPickerSheetProps, 'onSelect'>;

/** Searches the whole library, custom skills included. */
export function SkillPickerSheet({ onSelect, onClose }: SkillPickerSheetProps): ReactElement {
  const { t } = useTranslation('skillRating');
  return (
    <Sheet title={t('picker.title')} onClose={onClose}>
      <SkillSearch onSelect={onSelect} />
    </Sheet>
  );
}

function SkillSearch({ onSelect }: SkillListProps): ReactElement {
  const { t } = useTranslation(['skillRating', 'common']);
  const { height } = useWindowDimensions();
  const skillsById = useSkillsById();
  const skills = useMemo(
    () => [...skillsById.values()].filter(({ archived }) => !archived),
    [skillsById],
  );
  const searchSkills = useMemo(() => createSkillSearch(skills), [skills]);
  const [query, setQuery] = useState('');

  return (
    // A constant height keeps the field still while the results change.
    <VStack gap="md" style={{ minHeight: height }}>
      <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
      <CrisisFirstRow query={query} />
      {query.trim() === '' ? (
        SKILL_MODULES.map((module) => (
          <VStack key={module} gap="sm">
            <SectionHeader title={t(`common:modules.${module}`)} />
            <SkillList
              skills={skills.filter((skill) => skill.module === module)}
              onSelect={onSelect}
            />
          </VStack>
        ))
      ) : (
        <SkillList skills={searchSkills(query)} onSelect={onSelect} />
      )}
    </VStack>
  );
}

function SkillList({
  skills,
  onSelect,
}: SkillListProps & { skills: LibrarySkill[] }): ReactElement {
  const { t } = useTranslation('skillRating');
  if (skills.length === 0) {
    return (
      <Text tone="secondary" align="center">
        {t('picker.noResults')}
      </Text>
    );
  }
  return (
    <RowGroup>
      {skills.map((skill) => (
        <ListRow
          key={skill.id}
          title={skill.name}
          subtitle={isBuiltInSkill(skill) ? skill.summary : undefined}
          onPress={() => onSelect(skill)}
        />
      ))}
    </RowGroup>
  );
}
