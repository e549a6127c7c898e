import type { DateRange } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, HStack } from '@/components/ui';
import { useAppNavigation, usePaidFeature } from '@/hooks';

const BUTTON_STYLE = { flexGrow: 1 };

interface WeekActionsProps {
  range: DateRange;
  onAddTopic?: () => void;
}

export function WeekActions({ range, onAddTopic }: WeekActionsProps): ReactElement {
  const { t } = useTranslation(['week', 'topics']);
  const navigation = useAppNavigation();
  const { isUnlocked, runIfUnlocked } = usePaidFeature('pdfExport');
  return (
    <HStack gap="sm" wrap>
      {onAddTopic && (
        <Button variant="card" label={t('topics:add')} style={BUTTON_STYLE} onPress={onAddTopic} />
      )}
      <Button
        icon={isUnlocked ? undefined : 'lock-closed-outline'}
        label={t('exportPdf')}
        style={BUTTON_STYLE}
        onPress={() => runIfUnlocked(() => navigation.navigate('ExportPdf', range))}
      />
    </HStack>
  );
}
