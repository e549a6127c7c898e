import { listCompletedHomework, listOpenHomework } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadState, UpdateNotice } from '@/components/states';
import { ListRow, RowGroup, SectionHeader, TextButton } from '@/components/ui';
import { useHomework, useRefresh, useToday } from '@/hooks';
import { formatDueDate, HOMEWORK_ICONS } from './homeworkAppearance';
import { HomeworkSheet } from './HomeworkSheet';
import { NewHomeworkSheet } from './NewHomeworkSheet';

const COLLECTIONS = ['homeworkItems'] as const;

/** Practice's list of the homework that is open, or done and still to hand in. */
export function HomeworkSection(): ReactElement {
  const { t } = useTranslation('homework');
  const today = useToday();
  const homework = useHomework();
  const [openItemId, setOpenItemId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const items = [
    ...listOpenHomework(homework.items),
    ...listCompletedHomework(homework.items, today),
  ];
  const openItem = items.find(({ id }) => id === openItemId);
  useRefresh(COLLECTIONS);

  return (
    <>
      <SectionHeader
        title={t('title')}
        action={
          items.length > 0 && (
            <TextButton
              label={t('add')}
              aria-label={t('addLabel')}
              onPress={() => setIsAdding(true)}
            />
          )
        }
      />
      <LoadState load={homework} skeletonHeights={[74]} showsPartialContent>
        <RowGroup>
          {items.map((item) => (
            <ListRow
              key={item.id}
              icon={item.completedDate === null ? HOMEWORK_ICONS[item.kind] : 'checkmark'}
              tone={item.completedDate === null ? 'info' : 'success'}
              title={item.title}
              subtitle={`${t(`kinds.${item.kind}`)} · ${formatDueDate(item, today)}`}
              onPress={() => setOpenItemId(item.id)}
            />
          ))}
          {items.length === 0 && (
            <ListRow
              icon="add"
              title={t('addLabel')}
              subtitle={t('emptySubtitle')}
              onPress={() => setIsAdding(true)}
            />
          )}
        </RowGroup>
      </LoadState>
      <UpdateNotice collections={COLLECTIONS} />
      {openItem && <HomeworkSheet item={openItem} onClose={() => setOpenItemId(undefined)} />}
      {isAdding && <NewHomeworkSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
