import { isBuiltInPractice, isRecording } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Text, Title, VStack } from '@/components/ui';
import { sizes } from '@/theme';
import { DownloadButton } from '../DownloadButton';
import { formatDuration } from '../formatDuration';
import { usePlayback } from '../state/hooks';
import { CurrentCaption, ReadAloudSwitch } from './Captions';
import { FavoriteButton } from './FavoriteButton';
import { PlayerArtwork } from './PlayerArtwork';
import { PlayerControls } from './PlayerControls';
import { PlayerNotices } from './PlayerNotices';
import { SourceLink } from './SourceLink';

/** A longer title would take more than two lines in the title style. */
const MAX_LARGE_TITLE_LENGTH = 40;

export function PlayerScreen(): ReactElement {
  const { t } = useTranslation('meditations');
  const meditation = usePlayback((playback) => playback.meditation);
  if (!meditation) return <StackScreen backIcon="chevron-down" />;
  const { id, title, theme, teacher, durationSec } = meditation;

  return (
    <StackScreen
      backIcon="chevron-down"
      actions={
        <>
          <FavoriteButton meditationId={id} />
          {isRecording(meditation) && <DownloadButton meditation={meditation} />}
        </>
      }
    >
      <PlayerArtwork theme={theme} />
      <VStack gap="xs">
        <Text
          variant="overline"
          tone="secondary"
          align="center"
        >{`${t(`themes.${theme}`)} · ${formatDuration(durationSec)}`}</Text>
        {title.length <= MAX_LARGE_TITLE_LENGTH ? (
          <Title align="center">{title}</Title>
        ) : (
          <Text variant="subtitle" role="heading" align="center">
            {title}
          </Text>
        )}
        {isRecording(meditation) && (
          <Text tone="secondary" align="center">
            {teacher}
          </Text>
        )}
      </VStack>
      {isBuiltInPractice(meditation) && <CurrentCaption />}
      <PlayerNotices meditation={meditation} />
      <PlayerControls />
      <VStack align="center" justify="center" style={{ minHeight: sizes.touchTarget }}>
        {isRecording(meditation) ? <SourceLink recording={meditation} /> : <ReadAloudSwitch />}
      </VStack>
    </StackScreen>
  );
}
