import type { Activity, CardSkill, Target } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Icon, IconButton, ListRow, Text, VStack } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

/** At this scale the longest built-in word still fits beside the drag handle at 320 points. */
const MAX_LABEL_SCALE = 1.7;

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
  const isLargeText = useIsLargeText();
  const toggleButton = (
    <IconButton
      icon={row.active ? 'remove' : 'add'}
      tone={row.active ? 'neutral' : 'info'}
      label={row.active ? t('deactivate', { label }) : t('activate', { label })}
      onPress={() => onToggle(item)}
    />
  );

  if (isLargeText) {
    return (
      <VStack gap="xs" style={{ paddingVertical: spacing.md }}>
        <Text variant="heading" maxScale={MAX_LABEL_SCALE}>
          {label}
        </Text>
        <Text variant="caption" tone="secondary">
          {description}
        </Text>
        <HStack gap="md">
          {onEdit && (
            <IconButton
              icon="create-outline"
              tone="neutral"
              label={t('edit', { label })}
              onPress={onEdit}
            />
          )}
          {toggleButton}
        </HStack>
      </VStack>
    );
  }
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
      {toggleButton}
    </HStack>
  );
}
