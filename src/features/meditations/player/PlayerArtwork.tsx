import type { MeditationTheme } from '@midpath/core';
import { useEffect, useState, type ReactElement } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Artwork, VStack } from '@/components/ui';
import { usePlayback } from '../state/hooks';
import { THEME_ARTWORK } from '../ThemeArtwork';

const MIN_SIZE = 96;
const MIN_SCALE = 0.9;
const PULSE_TIMING = { duration: 5000, easing: Easing.inOut(Easing.sin) };

/** Fills the height that the text and controls leave, and pulses slowly during playback. */
export function PlayerArtwork({ theme }: { theme: MeditationTheme }): ReactElement {
  const isPlaying = usePlayback(({ status }) => status === 'playing');
  const [size, setSize] = useState(0);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (!isPlaying) return;
    // Reanimated skips these animations under the system's reduce-motion setting.
    scale.set(
      withRepeat(
        withSequence(withTiming(MIN_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)),
        -1,
      ),
    );
    return () => cancelAnimation(scale);
  }, [isPlaying, scale]);

  return (
    <VStack
      align="center"
      justify="center"
      style={{ flexGrow: 1, minHeight: MIN_SIZE }}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <Animated.View style={[{ position: 'absolute' }, pulseStyle]}>
        <Artwork size={size} palette={THEME_ARTWORK[theme].palette} />
      </Animated.View>
    </VStack>
  );
}
