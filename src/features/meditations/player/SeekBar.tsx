import { formatPlaybackTime } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { HStack, ProportionBar, Text } from '@/components/ui';
import { spacing } from '@/theme';
import { useMeditationStores, usePlayback } from '../state/hooks';

export const SKIP_INTERVAL_SEC = 15;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Seeks on a tap, at the end of a drag, and on a screen reader's adjust gestures. */
export function SeekBar(): ReactElement {
  const { t } = useTranslation('meditations');
  const { player } = useMeditationStores();
  const playedSec = usePlayback(({ positionSec }) => Math.floor(positionSec)) ?? 0;
  const durationSec = usePlayback((playback) => Math.floor(playback.durationSec)) ?? 1;
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? playedSec;

  function convertToSeconds(x: number): number {
    return Math.round(Math.max(0, Math.min(1, x / width)) * durationSec);
  }

  function handleGestureEnd({ x }: { x: number }, isSuccessful: boolean): void {
    if (isSuccessful) player.seekTo(convertToSeconds(x));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-spacing.xs, spacing.xs])
      .onUpdate(({ x }) => setDraggedSec(convertToSeconds(x)))
      .onEnd(handleGestureEnd)
      .onFinalize(() => setDraggedSec(null)),
    Gesture.Tap().runOnJS(true).onEnd(handleGestureEnd),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS maps only this role name to its adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={shownSec}
        aria-valuetext={t('player.positionValue', {
          position: formatPlaybackTime(shownSec),
          duration: formatPlaybackTime(durationSec),
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          player.seekBy(
            nativeEvent.actionName === 'increment' ? SKIP_INTERVAL_SEC : -SKIP_INTERVAL_SEC,
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View aria-hidden style={{ gap: spacing.xs, paddingTop: spacing.md }}>
          <ProportionBar label={t('player.position')} proportion={shownSec / durationSec} />
          <HStack justify="space-between">
            <Text variant="caption" tone="secondary">
              {formatPlaybackTime(shownSec)}
            </Text>
            <Text variant="caption" tone="secondary">
              −{formatPlaybackTime(durationSec - shownSec)}
            </Text>
          </HStack>
        </View>
      </View>
    </GestureDetector>
  );
}
