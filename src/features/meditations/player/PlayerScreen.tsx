import { isBuiltInPractice, isRecording, isTimer } from '@midpath/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Text, Title, VStack } from '@/components/ui';
import { sizes } from '@/theme';
import { DownloadButton } from '../DownloadButton';
import { formatDuration } from '../formatDuration';
import { useMeditationStores, usePlayback } from '../state/hooks';
import { TimerControls } from '../timer/TimerControls';
import { CurrentCaption, ReadAloudSwitch } from './Captions';
import { FavoriteButton } from './FavoriteButton';
import { PlayerArtwork } from './PlayerArtwork';
import { PlayerControls } from './PlayerControls';
import { PlayerNotices } from './PlayerNotices';
import { RecordingFootnote } from './RecordingFootnote';

/** A longer title would take more than two lines in the title style. */
const MAX_LARGE_TITLE_LENGTH = 40;

export function PlayerScreen(): ReactElement {
  const { t } = useTranslation('meditations');
  const meditation = usePlayback((playback) => playback.meditation);
  const { player } = useMeditationStores();
  // Once the user has seen the end of a session, the mini player has nothing left to offer.
  useEffect(() => () => player.closeFinishedPlayback(), [player]);
  if (!meditation) return <StackScreen backIcon="chevron-down" />;
  const { id, title, theme, teacher, durationSec } = meditation;
  const duration = formatDuration(durationSec);

  return (
    <StackScreen
      backIcon="chevron-down"
      actions={
        <>
          {!isTimer(meditation) && <FavoriteButton meditationId={id} />}
          {isRecording(meditation) && <DownloadButton meditation={meditation} />}
        </>
      }
    >
      <PlayerArtwork theme={theme} />
      <VStack gap="xs">
        <Text variant="overline" tone="secondary" align="center">
          {isTimer(meditation) ? duration : `${t(`themes.${theme}`)} · ${duration}`}
        </Text>
        {title.length <= MAX_LARGE_TITLE_LENGTH ? (
          <Title align="center">{title}</Title>
        ) : (
          <Text variant="subtitle" role="heading" align="center">
            {title}
          </Text>
        )}
        {isRecording(meditation) && (
          <VStack>
            <Text tone="secondary" align="center">
              {teacher}
            </Text>
            <Text variant="caption" tone="secondary" align="center">
              {t('player.notDbt')}
            </Text>
          </VStack>
        )}
      </VStack>
      {isBuiltInPractice(meditation) && <CurrentCaption />}
      <PlayerNotices meditation={meditation} />
      {isTimer(meditation) ? <TimerControls /> : <PlayerControls />}
      {isRecording(meditation) && <RecordingFootnote recording={meditation} />}
      {isBuiltInPractice(meditation) && (
        <VStack align="center" justify="center" style={{ minHeight: sizes.touchTarget }}>
          <ReadAloudSwitch />
        </VStack>
      )}
    </StackScreen>
  );
}
