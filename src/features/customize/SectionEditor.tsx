import {
  buildReorderEdits,
  buildUpdateEdit,
  getNextOrder,
  isCardSectionFull,
  MAX_CARD_SECTION_ITEM_COUNT,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenTitle, StackScreen, useListPadding } from '@/components/layout';
import { UpdateNotice } from '@/components/states';
import {
  Button,
  ChipGroup,
  EmptyState,
  ReorderableRows,
  RowGroup,
  SectionHeader,
  VStack,
} from '@/components/ui';
import { StandardCardRow } from '@/features/cardItems';
import { useAppNavigation, useSaveEdits, useToast } from '@/hooks';
import { spacing } from '@/theme';
import { CARD_SECTIONS, SECTION_DEFINITIONS, type CardSection } from './cardSections';
import { SectionItemRow, type SectionItem } from './SectionItemRow';

function ListHeader({
  section,
  isEmpty,
}: {
  section: CardSection;
  isEmpty: boolean;
}): ReactElement {
  const { t } = useTranslation('customize');
  const navigation = useAppNavigation();
  const { icon, palette } = SECTION_DEFINITIONS[section];
  return (
    <VStack gap="md" style={{ marginBottom: spacing.md }}>
      <ScreenTitle title={t('title')} subtitle={t('subtitle')} />
      <ChipGroup
        label={t('section')}
        options={CARD_SECTIONS.map((value) => ({ value, label: t(`${value}.name`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      <UpdateNotice collections={[section]} />
      {isEmpty ? (
        <EmptyState
          icon={icon}
          palette={palette}
          title={t(`${section}.emptyTitle`)}
          message={t(`${section}.emptyMessage`)}
        />
      ) : (
        <SectionHeader title={t('onCard')} />
      )}
    </VStack>
  );
}

interface SectionEditorProps {
  section: CardSection;
  /** Active and inactive items, in card order. */
  items: SectionItem[];
  onAdd: () => void;
}

/** Reorders, deactivates and reactivates the items of one section. None of these needs a subscription. */
export function SectionEditor({ section, items, onAdd }: SectionEditorProps): ReactElement {
  const { t } = useTranslation('customize');
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const listPadding = useListPadding();
  const { collection } = SECTION_DEFINITIONS[section];
  const rows = items.map(({ row }) => row);
  const activeItems = items.filter(({ row }) => row.active);
  const inactiveItems = items.filter(({ row }) => !row.active);

  function runUnlessFull(action: () => void): void {
    if (isCardSectionFull(rows)) {
      showToast({ message: t('full', { limit: MAX_CARD_SECTION_ITEM_COUNT }) });
    } else {
      action();
    }
  }

  function activateItem({ row }: SectionItem): void {
    const changes = { active: true, order: getNextOrder(rows) };
    runUnlessFull(() => saveEdits([buildUpdateEdit(collection, row, changes)]));
  }

  function deactivateItem({ row }: SectionItem): void {
    void saveEdits([buildUpdateEdit(collection, row, { active: false })]);
  }

  function reorderItems(orderedItems: SectionItem[]): void {
    const orderedRows = orderedItems.map(({ row }) => row);
    void saveEdits(buildReorderEdits(collection, orderedRows));
  }

  return (
    <StackScreen
      isScrollable={false}
      footer={
        <Button icon="add" label={t(`${section}.add`)} onPress={() => runUnlessFull(onAdd)} />
      }
    >
      <ReorderableRows
        items={activeItems}
        getItemLabel={(item) => item.label}
        renderItem={(item) => <SectionItemRow item={item} onToggle={deactivateItem} />}
        onReorder={reorderItems}
        contentContainerStyle={listPadding}
        header={<ListHeader section={section} isEmpty={activeItems.length === 0} />}
        footer={
          <VStack gap="md" style={{ marginTop: spacing.sm }}>
            {section !== 'skills' && <StandardCardRow />}
            {inactiveItems.length > 0 && (
              <>
                <SectionHeader title={t('offCard')} />
                <RowGroup>
                  {inactiveItems.map((item) => (
                    <SectionItemRow key={item.id} item={item} onToggle={activateItem} />
                  ))}
                </RowGroup>
              </>
            )}
          </VStack>
        }
      />
    </StackScreen>
  );
}
