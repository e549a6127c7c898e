import type { ItemSection } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, HStack, Text } from '@/components/ui';
import { AddItemsSheet, StandardCardSheet } from '@/features/cardItems';

/** A section without items, which offers the ways to add some. */
export function StarterSection({ section }: { section: ItemSection }): ReactElement {
  const { t } = useTranslation(['today', 'cardItems']);
  const [openSheet, setOpenSheet] = useState<'standardCard' | 'items' | null>(null);

  return (
    <Card title={t(`${section}.title`)}>
      <Text variant="label" font="regular" tone="secondary">
        {t(`${section}.empty`)}
      </Text>
      <HStack gap="sm" wrap>
        {section === 'targets' && (
          <Chip
            isSelected
            icon="add"
            label={t('cardItems:standardCard.add')}
            onPress={() => setOpenSheet('standardCard')}
          />
        )}
        <Chip
          isSelected
          tone="info"
          icon="add"
          label={t(`cardItems:choose.${section}`)}
          onPress={() => setOpenSheet('items')}
        />
      </HStack>
      {openSheet === 'standardCard' && <StandardCardSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'items' && (
        <AddItemsSheet section={section} onClose={() => setOpenSheet(null)} />
      )}
    </Card>
  );
}
