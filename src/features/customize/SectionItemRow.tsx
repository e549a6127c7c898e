import type { Activity, CardSkill, Target } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Icon, IconButton, ListRow, VStack } from '@/components/ui';

export interface SectionItem {
  id: string;
  row: Target | CardSkill | Activity;
  label: string;
  description: string;
  /** Absent for a built-in skill. */
  onEdit?: () => void;
}

interface SectionItemRowProps {
  item: SectionItem;
  onToggle: (item: SectionItem) => void;
}

export function SectionItemRow({ item, onToggle }: SectionItemRowProps): ReactElement {
  const { t } = useTranslation('customize');
  const { row, label, description, onEdit } = item;
  return (
    <HStack gap="md">
      <VStack fill>
        <ListRow
          aria-label={onEdit && t('edit', { label })}
          title={label}
          subtitle={description}
          trailing={onEdit && <Icon name="create-outline" tone="secondary" />}
          onPress={onEdit}
        />
      </VStack>
      <IconButton
        icon={row.active ? 'remove' : 'add'}
        tone={row.active ? 'neutral' : 'success'}
        label={row.active ? t('deactivate', { label }) : t('activate', { label })}
        onPress={() => onToggle(item)}
      />
    </HStack>
  );
}
