import type { DateRange } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, HStack } from '@/components/ui';
import { TopicSheet } from '@/features/topics';
import { useAppNavigation, usePaidFeature } from '@/hooks';

const BUTTON_STYLE = { flexGrow: 1 };

interface WeekActionsProps {
  range: DateRange;
  canAddTopic: boolean;
  onTopicAdded: () => void;
}

export function WeekActions({ range, canAddTopic, onTopicAdded }: WeekActionsProps): ReactElement {
  const { t } = useTranslation(['week', 'topics']);
  const navigation = useAppNavigation();
  const { isUnlocked, runIfUnlocked } = usePaidFeature('pdfExport');
  const [isAddingTopic, setIsAddingTopic] = useState(false);
  return (
    <HStack gap="sm" wrap>
      {canAddTopic && (
        <Button
          variant="card"
          label={t('topics:add')}
          style={BUTTON_STYLE}
          onPress={() => setIsAddingTopic(true)}
        />
      )}
      <Button
        icon={isUnlocked ? undefined : 'lock-closed-outline'}
        label={t('exportPdf')}
        style={BUTTON_STYLE}
        onPress={() => runIfUnlocked(() => navigation.navigate('ExportPdf', range))}
      />
      {isAddingTopic && (
        <TopicSheet onSaved={onTopicAdded} onClose={() => setIsAddingTopic(false)} />
      )}
    </HStack>
  );
}
