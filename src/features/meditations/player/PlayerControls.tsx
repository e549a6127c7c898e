import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, HStack, Text, Touchable, VStack } from '@/components/ui';
import { createStyleHook, radii, sizes } from '@/theme';
import { useMeditationStores, usePlayback } from '../state/hooks';
import { PlayPauseButton } from './PlayPauseButton';
import { SeekBar, SKIP_INTERVAL_SEC } from './SeekBar';

export function PlayerControls(): ReactElement {
  const { t } = useTranslation('meditations');
  const { player } = useMeditationStores();
  const canRestart = usePlayback(({ isResumed, status }) => isResumed && status !== 'finished');
  return (
    <VStack gap="xs">
      {canRestart && (
        <Button
          isCompact
          variant="plain"
          tone="info"
          label={t('player.restart')}
          onPress={() => player.seekTo(0)}
        />
      )}
      <SeekBar />
      <HStack justify="center" gap="xxl">
        <SkipButton direction="back" />
        <PlayPauseButton />
        <SkipButton direction="forward" />
      </HStack>
    </VStack>
  );
}

function SkipButton({ direction }: { direction: 'back' | 'forward' }): ReactElement {
  const { t } = useTranslation('meditations');
  const styles = useStyles();
  const { player } = useMeditationStores();
  const isFinished = usePlayback(({ status }) => status === 'finished');
  const isForward = direction === 'forward';
  return (
    <Touchable
      isRepeatable
      aria-label={t(`player.${direction}`, { seconds: SKIP_INTERVAL_SEC })}
      disabled={isFinished}
      style={styles.skipButton}
      onPress={() => player.seekBy(isForward ? SKIP_INTERVAL_SEC : -SKIP_INTERVAL_SEC)}
    >
      <Text variant="label" maxScale={1.4}>{`${isForward ? '+' : '−'}${SKIP_INTERVAL_SEC}`}</Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  skipButton: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
