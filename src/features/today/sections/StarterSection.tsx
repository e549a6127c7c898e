import type { RowEdit, User } from '@midpath/core';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms';
import { Button } from '@/components/ui';
import type { StarterPickerProps } from '@/features/cardItems';
import { useAppNavigation, useSaveEdits } from '@/hooks';
import { useServices } from '@/services';
import { useRows, useUser } from '@/store';
import { EmptySection } from './EmptySection';

interface StarterSectionProps<Details> {
  section: 'targets' | 'activities';
  Picker: ComponentType<StarterPickerProps<Details>>;
  buildEdits: (user: User, items: Details[], createId: () => string) => RowEdit[];
}

/** An empty section. It offers the free starter items until the section has had an item. */
export function StarterSection<Details>({
  section,
  Picker,
  buildEdits,
}: StarterSectionProps<Details>): ReactElement {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const user = useUser();
  const saveEdits = useSaveEdits();
  const hasHadItems = useRows(section).length > 0;
  const [selectedItems, setSelectedItems] = useState<Details[] | null>(null);

  return (
    <>
      <EmptySection
        title={t(`${section}.title`)}
        message={t(`${section}.empty`)}
        actionLabel={t(`${section}.choose`)}
        tone={section === 'targets' ? 'accent' : 'info'}
        onPress={() =>
          hasHadItems ? navigation.navigate('CustomizeCard', { section }) : setSelectedItems([])
        }
      />
      {selectedItems && (
        <FormSheet
          title={t(`${section}.choose`)}
          hasChanges={selectedItems.length > 0}
          onClose={() => setSelectedItems(null)}
          footer={
            <Button
              label={t('addToCard')}
              disabled={selectedItems.length === 0}
              onPress={() => saveEdits(buildEdits(user, selectedItems, createId))}
            />
          }
        >
          <Picker selectedItems={selectedItems} onChange={setSelectedItems} />
        </FormSheet>
      )}
    </>
  );
}
