import { formatPlaybackTime } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Text, Touchable, VStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { createStyleHook, sizes, spacing } from '@/theme';
import { useMeditationStores, usePlayback } from '../state/hooks';
import { ThemeArtwork } from '../ThemeArtwork';
import { PlayPauseButton } from './PlayPauseButton';

/** The bar is pinned, so its text grows less than the content's. */
const MAX_TEXT_SCALE = 1.3;

/** Renders nothing unless a meditation is open. */
export function MiniPlayer(): ReactElement | null {
  const { t } = useTranslation('meditations');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { player } = useMeditationStores();
  const meditation = usePlayback((playback) => playback.meditation);
  if (!meditation) return null;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('player.open', { title: meditation.title })}
        style={styles.summary}
        onPress={() => navigation.navigate('MeditationPlayer')}
      >
        <ThemeArtwork theme={meditation.theme} size={sizes.touchTarget} />
        <VStack fill>
          <Text variant="label" font="semibold" numberOfLines={1} maxScale={MAX_TEXT_SCALE}>
            {meditation.title}
          </Text>
          <StatusText />
        </VStack>
      </Touchable>
      <PlayPauseButton size={sizes.touchTarget} />
      <IconButton
        icon="close"
        tone="neutral"
        label={t('player.stop')}
        onPress={() => player.closePlayback()}
      />
    </Card>
  );
}

/** Returns the `footer` of a `StackScreen`, which takes no space while nothing is open. */
export function useMiniPlayerFooter(): ReactElement | undefined {
  return usePlayback((playback) => playback.meditation) && <MiniPlayer />;
}

function StatusText(): ReactElement {
  const { t } = useTranslation('meditations');
  const text = usePlayback(({ status, positionSec, durationSec }) =>
    status === 'failed' || status === 'finished'
      ? t(`player.${status}`)
      : t('player.timeLeft', { time: formatPlaybackTime(durationSec - Math.floor(positionSec)) }),
  );
  return (
    <Text variant="caption" tone="secondary" numberOfLines={1} maxScale={MAX_TEXT_SCALE}>
      {text}
    </Text>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.info.tint,
    // The tab bar's scroll view would clip a shadow square.
    boxShadow: 'none',
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
