import { formatPlaybackTime } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text, VStack } from '@/components/ui';
import { PlayPauseButton } from '../player/PlayPauseButton';
import { useClosePlayer, usePlayback } from '../state/hooks';

export function TimerControls(): ReactElement {
  const { t } = useTranslation(['meditations', 'common']);
  const closePlayer = useClosePlayer();
  const isFinished = usePlayback(({ status }) => status === 'finished');
  const time = usePlayback(({ durationSec, positionSec }) =>
    formatPlaybackTime(Math.ceil(durationSec - positionSec)),
  );
  return (
    <VStack align="center" gap="lg">
      <Text
        role="timer"
        aria-label={t('player.timeLeft', { time })}
        variant="display"
        font="regular"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {time}
      </Text>
      <PlayPauseButton />
      <Button
        isCompact
        variant="plain"
        tone="info"
        label={isFinished ? t('common:done') : t('timer.end')}
        onPress={closePlayer}
      />
    </VStack>
  );
}
