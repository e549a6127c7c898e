import { isRecording, type Meditation } from '@midpath/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadButton } from '../DownloadButton';
import { formatDuration } from '../formatDuration';
import { MeditationCard, type MeditationCardProps } from '../MeditationCard';
import { useDownload, useOpenMeditation } from '../state/hooks';

export const MeditationListItem = memo(function MeditationListItem({
  meditation,
}: {
  meditation: Meditation;
}): ReactElement {
  const { t } = useTranslation('meditations');
  const openMeditation = useOpenMeditation();
  const download = useDownload(meditation.id);

  function describeDownload(): MeditationCardProps['status'] {
    switch (download?.status) {
      case 'downloading':
        return { text: t('download.progress', { count: download.percent }), tone: 'info' };
      case 'complete':
        return { text: t('download.complete'), tone: 'success' };
      case 'failed':
        return { text: t('download.failed'), tone: 'danger' };
      default:
        return undefined;
    }
  }

  return (
    <MeditationCard
      theme={meditation.theme}
      title={meditation.title}
      subtitle={`${meditation.teacher} · ${formatDuration(meditation.durationSec)}`}
      status={describeDownload()}
      trailing={
        isRecording(meditation) && <DownloadButton meditation={meditation} tone="neutral" />
      }
      onPress={() => openMeditation(meditation)}
    />
  );
});
