import { listOpenHomework } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui';
import { useHomework, useToday } from '@/hooks';
import { listSkillWorksheets } from '@content/worksheets';
import { formatDueDate } from './homeworkAppearance';
import { HomeworkSheet } from './HomeworkSheet';
import { NewHomeworkSheet } from './NewHomeworkSheet';

/** Sets a skill's worksheet or lesson as homework, or opens the homework that it already has. */
export function SetHomeworkButton({
  skillId,
  ...buttonProps
}: { skillId: string } & Omit<ButtonProps, 'label' | 'onPress'>): ReactElement {
  const { t } = useTranslation('homework');
  const today = useToday();
  const [sheet, setSheet] = useState<'new' | 'existing' | null>(null);
  const worksheetId = listSkillWorksheets(skillId)[0]?.id;
  const item = listOpenHomework(useHomework().items).find(
    ({ kind, contentId }) => contentId === (kind === 'worksheet' ? worksheetId : skillId),
  );
  return (
    <>
      <Button
        isCompact
        variant="card"
        icon="calendar-outline"
        {...buttonProps}
        label={item ? t('alreadySet', { due: formatDueDate(item, today) }) : t('set')}
        onPress={() => setSheet(item ? 'existing' : 'new')}
      />
      {sheet === 'existing' && item && <HomeworkSheet item={item} onClose={() => setSheet(null)} />}
      {sheet === 'new' && (
        <NewHomeworkSheet
          defaultContentIds={{ worksheet: worksheetId, lesson: skillId }}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
