import { SKILL_MODULES, type Worksheet } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader, Text, VStack } from '@/components/ui';
import { useSkillsById } from '@/hooks';
import { WORKSHEETS } from '@content/worksheets';

interface WorksheetListProps {
  onSelect: (worksheet: Worksheet) => void;
}

/** The skills' worksheets, by module. */
export function WorksheetList({ onSelect }: WorksheetListProps): ReactElement[] {
  const { t } = useTranslation('common');
  const skillsById = useSkillsById();
  return SKILL_MODULES.map((module) => (
    <WorksheetGroup
      key={module}
      title={t(`modules.${module}`)}
      worksheets={WORKSHEETS.filter(
        ({ skillIds: [skillId = ''] }) => skillsById.get(skillId)?.module === module,
      )}
      onSelect={onSelect}
    />
  ));
}

export function WorksheetGroup({
  title,
  worksheets,
  onSelect,
}: WorksheetListProps & { title: string; worksheets: Worksheet[] }): ReactElement {
  const { t } = useTranslation('worksheets');
  return (
    <VStack gap="md">
      <SectionHeader title={title} />
      <RowGroup>
        {worksheets.map((worksheet) => (
          <ListRow
            key={worksheet.id}
            title={worksheet.title}
            subtitle={worksheet.summary}
            trailing={
              <Text variant="caption" tone="secondary" maxScale={1.3} style={{ flexShrink: 0 }}>
                {t('library.duration', { minutes: worksheet.durationMinutes })}
              </Text>
            }
            onPress={() => onSelect(worksheet)}
          />
        ))}
      </RowGroup>
    </VStack>
  );
}
