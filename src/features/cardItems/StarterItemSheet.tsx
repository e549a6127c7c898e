import {
  buildStarterActivityEdits,
  buildStarterTargetEdits,
  type ActivityDetails,
  type TargetDetails,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms';
import { Button } from '@/components/ui';
import { useSaveEdits } from '@/hooks';
import { useServices } from '@/services';
import { useUser } from '@/store';
import { StarterActivityPicker, StarterTargetPicker } from './starterPickers';

interface StarterItemSheetProps {
  section: 'targets' | 'activities';
  onClose: () => void;
}

/** Adds the free starter items to a section that has never had an item. */
export function StarterItemSheet({ section, onClose }: StarterItemSheetProps): ReactElement {
  const { t } = useTranslation('cardItems');
  const { createId } = useServices();
  const user = useUser();
  const saveEdits = useSaveEdits();
  const [targets, setTargets] = useState<TargetDetails[]>([]);
  const [activities, setActivities] = useState<ActivityDetails[]>([]);
  const hasSelection = targets.length + activities.length > 0;

  function addItems(): void {
    onClose();
    void saveEdits([
      ...buildStarterTargetEdits(user, targets, createId),
      ...buildStarterActivityEdits(user, activities, createId),
    ]);
  }

  return (
    <FormSheet
      title={t(`choose.${section}`)}
      hasChanges={hasSelection}
      onClose={onClose}
      footer={<Button label={t('addToCard')} disabled={!hasSelection} onPress={addItems} />}
    >
      {section === 'targets' ? (
        <StarterTargetPicker selectedItems={targets} onChange={setTargets} />
      ) : (
        <StarterActivityPicker selectedItems={activities} onChange={setActivities} />
      )}
    </FormSheet>
  );
}
