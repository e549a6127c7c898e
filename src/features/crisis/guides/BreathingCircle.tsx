import type { BreathingPhase } from '@midpath/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Artwork, Text, VStack } from '@/components/ui';
import { lightColors, radii, sizes, useTheme } from '@/theme';
import { useStepArtworkSize } from './StepContent';

const EXHALED_SCALE = 0.58;
const COUNTDOWN_SIZE = 2 * sizes.touchTarget;

/** Grows and shrinks with the breath. Under reduce-motion it stays still, and the countdown sets the pace. */
export function BreathingCircle({
  phase,
  isRunning,
  isMotionReduced,
}: {
  phase: BreathingPhase;
  isRunning: boolean;
  isMotionReduced: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const size = useStepArtworkSize();
  const scale = useSharedValue(isMotionReduced ? 1 : EXHALED_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const getRemainingMs = useEffectEvent(() => phase.remainingSec * 1000);

  useEffect(() => {
    if (!isRunning || isMotionReduced) return;
    scale.set(
      withTiming(phase.isInhaling ? 1 : EXHALED_SCALE, {
        duration: getRemainingMs(),
        easing: Easing.inOut(Easing.sin),
      }),
    );
    return () => cancelAnimation(scale);
  }, [isMotionReduced, isRunning, phase.isInhaling, scale]);

  return (
    <VStack aria-hidden style={[styles.circle, styles.ring, { borderColor: colors.separator }]}>
      <Animated.View style={scaleStyle}>
        <Artwork size={size} palette="sky" />
      </Animated.View>
      <VStack style={[styles.circle, styles.countdown]}>
        <Text variant="figure" color={lightColors.text}>
          {phase.remainingSec}
        </Text>
      </VStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  ring: { borderWidth: 1 },
  // Light in both themes: a dark disc on the artwork looks like an eye.
  countdown: {
    position: 'absolute',
    width: COUNTDOWN_SIZE,
    height: COUNTDOWN_SIZE,
    backgroundColor: lightColors.card,
  },
});
