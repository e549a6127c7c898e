import { MAX_IMPORT_MEGABYTES } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Artwork, Button, Icon, ListRow, Notice, RowGroup, VStack } from '@/components/ui';
import { ON_ARTWORK_COLOR } from '@/theme';
import type { ImportJobState } from '../job/ImportJob';
import { useImportJob } from '../job/useImportJob';
import { RecentImports } from './RecentImports';
import { usePickFile, type ImportFile } from './usePickFile';

const SOURCES = [
  { name: 'daylio', icon: 'happy-outline' },
  { name: 'spreadsheet', icon: 'grid-outline' },
  { name: 'json', icon: 'archive-outline' },
] as const;

export function StartView({
  records,
  hasFailed,
  onPick,
}: ImportJobState & { onPick: (file: ImportFile) => void }): ReactElement {
  const { t } = useTranslation(['dataImport', 'common']);
  const job = useImportJob();
  const { pickFile, isPending, problem } = usePickFile(onPick);
  const finishedRecords = records ?? [];

  return (
    <StackScreen
      title={t('start.title')}
      subtitle={t('start.subtitle')}
      footer={
        <>
          {problem && <Notice tone="danger" {...problem} />}
          <Button
            icon="document-outline"
            label={t('start.action')}
            isLoading={isPending}
            onPress={pickFile}
          />
        </>
      }
    >
      {finishedRecords.length === 0 && (
        <VStack align="center">
          <Artwork size={132} palette="sky">
            <Icon name="file-tray-full-outline" size={38} color={ON_ARTWORK_COLOR} />
          </Artwork>
        </VStack>
      )}
      <RowGroup>
        {SOURCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`start.sources.${name}.title`)}
            subtitle={t(`start.sources.${name}.subtitle`)}
          />
        ))}
      </RowGroup>
      <Notice
        isStatic
        tone="neutral"
        icon="lock-closed-outline"
        message={t('start.privacy', { megabytes: MAX_IMPORT_MEGABYTES })}
      />
      {finishedRecords.length > 0 && <RecentImports records={finishedRecords} />}
      {hasFailed && records === undefined && (
        <Notice
          message={t('recent.readFailed')}
          actions={[{ label: t('common:retry'), onPress: () => void job.resumeWork() }]}
        />
      )}
    </StackScreen>
  );
}
