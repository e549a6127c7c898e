import { splitCrisisSteps, type CrisisItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup, SectionHeader, TextButton } from '@/components/ui';
import { useAppNavigation, usePaidFeature } from '@/hooks';
import { ContactRow } from '../contacts/ContactRow';

const MAX_SUMMARY_LENGTH = 60;

export function OwnItemsSection({
  items,
  canEdit,
}: {
  items: CrisisItem[];
  canEdit: boolean;
}): ReactElement {
  const { t } = useTranslation('crisis');
  const navigation = useAppNavigation();

  function summarizeSteps(item: CrisisItem): string | undefined {
    const steps = splitCrisisSteps(item.steps);
    const isShort = steps.length <= 1 && item.steps.length <= MAX_SUMMARY_LENGTH;
    return isShort ? steps[0] : t('items.stepCount', { count: steps.length });
  }

  return (
    <>
      <SectionHeader title={t('items.heading')} action={canEdit && <AddItemButton />} />
      <RowGroup>
        {items.length === 0 && (
          <ListRow
            icon="heart-outline"
            tone="neutral"
            title={t('items.emptyTitle')}
            subtitle={t('items.emptyMessage')}
          />
        )}
        {items.map((item) => (
          <ContactRow key={item.id} name={item.title} contact={item.contact}>
            <ListRow
              title={item.title}
              subtitle={summarizeSteps(item)}
              // The contact buttons take the chevron's place.
              trailing={item.contact === null ? undefined : false}
              onPress={() => navigation.navigate('CrisisItem', { itemId: item.id })}
            />
          </ContactRow>
        ))}
      </RowGroup>
      {canEdit && items.length > 1 && (
        <Button
          isCompact
          variant="plain"
          tone="info"
          icon="swap-vertical-outline"
          label={t('items.reorder')}
          onPress={() => navigation.navigate('CrisisItemOrder')}
        />
      )}
    </>
  );
}

/** A component of its own, because `usePaidFeature` requires an account. */
function AddItemButton(): ReactElement {
  const { t } = useTranslation('crisis');
  const navigation = useAppNavigation();
  const { runIfUnlocked } = usePaidFeature('customCrisisItems');
  return (
    <TextButton
      label={t('items.add')}
      onPress={() => runIfUnlocked(() => navigation.navigate('CrisisItemEditor'))}
    />
  );
}
