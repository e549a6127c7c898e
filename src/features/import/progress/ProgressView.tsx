import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, Card, EmptyState, Notice, ProportionBar, VStack } from '@/components/ui';
import type { ImportRecord } from '../job/ImportStorage';
import { useImportJob } from '../job/useImportJob';
import { UndoImportButton } from './UndoImportButton';

export function ProgressView({
  record,
  hasFailed,
}: {
  record: ImportRecord;
  hasFailed: boolean;
}): ReactElement {
  const { t } = useTranslation(['dataImport', 'common']);
  const job = useImportJob();
  const phase = record.phase === 'undoing' ? 'undoing' : 'importing';
  const appliedProportion = record.appliedBatchCount / record.batchCount;
  const proportion = phase === 'undoing' ? 1 - appliedProportion : appliedProportion;
  const title = t(`progress.${hasFailed ? 'paused' : phase}`);

  return (
    <StackScreen
      footer={hasFailed && <Button label={t('common:retry')} onPress={() => job.resumeWork()} />}
    >
      <VStack fill justify="center" gap="md">
        <EmptyState
          icon={phase === 'undoing' ? 'arrow-undo-outline' : 'file-tray-full-outline'}
          palette="sky"
          title={title}
          message={t(hasFailed ? 'progress.pausedMessage' : 'progress.message')}
        />
        <Card
          title={record.fileName}
          accessory={t('progress.percent', { percent: Math.round(proportion * 100) })}
        >
          <ProportionBar label={title} proportion={proportion} />
        </Card>
        {hasFailed && <Notice tone="danger" message={t('storageFailed')} />}
        {hasFailed && phase === 'importing' && <UndoImportButton record={record} />}
      </VStack>
    </StackScreen>
  );
}
