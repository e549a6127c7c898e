import {
  countMeditationsByTeacher,
  searchMeditations,
  type MeditationFilter,
  type MeditationIndexEntry,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, OptionRow, SearchField, Sheet, Text, VStack } from '@/components/ui';

const PAGE_SIZE = 30;

interface TeacherFilterProps {
  index: readonly MeditationIndexEntry[];
  filter: MeditationFilter;
  onChange: (changes: { teacher: string | null }) => void;
}

export function TeacherFilter(props: TeacherFilterProps): ReactElement {
  const { t } = useTranslation('meditations');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { teacher } = props.filter;
  return (
    <>
      <Chip
        icon="person-outline"
        label={teacher ?? t('teachers.any')}
        isSelected={teacher !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('teachers.title')} onClose={() => setIsSheetOpen(false)}>
          <TeacherList {...props} onClose={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

/** Lists the teachers who have a meditation within the other filters. */
function TeacherList({
  index,
  filter,
  onChange,
  onClose,
}: TeacherFilterProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('meditations');
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const teacherCounts = countMeditationsByTeacher(
    searchMeditations(index, { ...filter, teacher: null }),
    query,
  );

  function selectTeacher(teacher: string | null): void {
    onChange({ teacher });
    onClose();
  }

  return (
    <>
      <SearchField label={t('teachers.search')} value={query} onChangeText={setQuery} />
      <VStack gap="sm">
        <OptionRow
          label={t('teachers.any')}
          isSelected={filter.teacher === null}
          onPress={() => selectTeacher(null)}
        />
        {teacherCounts.slice(0, visibleCount).map(({ teacher, meditationCount }) => (
          <OptionRow
            key={teacher}
            label={teacher}
            description={t('meditationCount', { count: meditationCount })}
            isSelected={teacher === filter.teacher}
            onPress={() => selectTeacher(teacher)}
          />
        ))}
      </VStack>
      {teacherCounts.length === 0 && (
        <Text tone="secondary" align="center">
          {t('teachers.empty')}
        </Text>
      )}
      {teacherCounts.length > visibleCount && (
        <Button
          variant="plain"
          tone="info"
          label={t('teachers.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
