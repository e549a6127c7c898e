import { isBuiltInPractice, isRecording, type Meditation } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '@/components/ui';
import { UsedSkillButton } from '@/features/skillRating';
import { useIsOnline } from '@/store';
import { useDownload, useMeditationStores, usePlayback } from '../state/hooks';

/** Reports a failure, the end of the session, and a download that is running or has failed. */
export function PlayerNotices({ meditation }: { meditation: Meditation }): ReactElement {
  const { t } = useTranslation('meditations');
  const status = usePlayback((playback) => playback.status);
  const download = useDownload(meditation.id);
  return (
    <>
      {status === 'failed' && <FailureNotice meditation={meditation} />}
      {status === 'finished' && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          title={t('player.finished')}
          message={t('player.finishedMessage')}
        />
      )}
      {status === 'finished' && isBuiltInPractice(meditation) && (
        <UsedSkillButton skillId={meditation.skillId} variant="card" tone="success" />
      )}
      {download?.status === 'downloading' && (
        <Text variant="label" tone="info" align="center">
          {t('download.progress', { count: download.percent })}
        </Text>
      )}
      {download?.status === 'failed' && (
        <Notice tone="danger" title={t('download.failed')} message={t('download.failedMessage')} />
      )}
    </>
  );
}

function FailureNotice({ meditation }: { meditation: Meditation }): ReactElement {
  const { t } = useTranslation(['meditations', 'common']);
  const { player } = useMeditationStores();
  const isOnline = useIsOnline();
  const isFromDownload = usePlayback((playback) => playback.isFromDownload);
  const isDownloaded = useDownload(meditation.id)?.status === 'complete';

  function getFailureKind(): 'device' | 'brokenDownload' | 'hasDownload' | 'stream' | 'offline' {
    if (!isRecording(meditation)) return 'device';
    if (isDownloaded) return isFromDownload ? 'brokenDownload' : 'hasDownload';
    return isOnline ? 'stream' : 'offline';
  }

  const failureKind = getFailureKind();
  const label = failureKind === 'hasDownload' ? t('player.playDownload') : t('common:retry');
  return (
    <Notice
      tone="danger"
      title={t('player.failed')}
      message={t(`player.failures.${failureKind}`)}
      actions={[{ label, onPress: () => player.play() }]}
    />
  );
}
