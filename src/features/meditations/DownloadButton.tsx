import type { Meditation } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { ConfirmDialog, IconButton } from '@/components/ui';
import { formatNumber } from '@/i18n';
import type { DownloadedFile } from '@/services/meditations';
import { sizes, useTheme, type Tone } from '@/theme';
import { useDownload, useMeditationStores } from './state/hooks';

const RING_WIDTH = 3;
const RING_CENTER = sizes.touchTarget / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface DownloadButtonProps {
  meditation: Meditation;
  /** The button's tone while there is no download. */
  tone?: Tone;
}

/** Starts, cancels or removes a download. */
export function DownloadButton({ meditation, tone }: DownloadButtonProps): ReactElement {
  const { t } = useTranslation('meditations');
  const { downloads } = useMeditationStores();
  const download = useDownload(meditation.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, title } = meditation;

  switch (download?.status) {
    case 'downloading':
      return (
        <View>
          <IconButton
            icon="close"
            tone="info"
            label={t('download.cancel', { title })}
            onPress={() => downloads.cancelDownload(id)}
          />
          <ProgressRing percent={download.percent} />
        </View>
      );
    case 'complete':
      return (
        <>
          <IconButton
            icon="checkmark"
            tone="success"
            label={t('download.remove', { title })}
            onPress={() => setIsConfirming(true)}
          />
          {isConfirming && (
            <RemoveDownloadDialog
              title={title}
              file={download.file}
              onClose={() => setIsConfirming(false)}
            />
          )}
        </>
      );
    default:
      return (
        <IconButton
          icon={download ? 'refresh' : 'download-outline'}
          tone={tone}
          label={t('download.start', { title })}
          onPress={() => downloads.startDownload(meditation)}
        />
      );
  }
}

function ProgressRing({ percent }: { percent: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{ position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '-90deg' }] }}
    >
      <Svg width={sizes.touchTarget} height={sizes.touchTarget}>
        <Circle
          cx={RING_CENTER}
          cy={RING_CENTER}
          r={RING_RADIUS}
          fill="none"
          stroke={colors.info.fill}
          strokeWidth={RING_WIDTH}
          strokeLinecap="round"
          strokeDasharray={`${(RING_LENGTH * percent) / 100} ${RING_LENGTH}`}
        />
      </Svg>
    </View>
  );
}

function RemoveDownloadDialog({
  title,
  file,
  onClose,
}: {
  title: string;
  file: DownloadedFile;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('meditations');
  const { downloads } = useMeditationStores();
  return (
    <ConfirmDialog
      title={t('download.removeTitle')}
      message={t('download.removeMessage', {
        title,
        megabytes: formatNumber(file.byteCount / 1e6, 1),
      })}
      confirmLabel={t('download.confirmRemove')}
      describeError={() => ({ message: t('download.removeFailed') })}
      onConfirm={() => downloads.removeDownload(file.meditationId)}
      onClose={onClose}
    />
  );
}
