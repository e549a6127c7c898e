import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS, spacing } from '@/theme';

/** Fades and slides a view in when it mounts. Reanimated skips the motion under reduce-motion. */
export function useEnterAnimation(): AnimatedStyle<ViewStyle> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [progress]);
  return useAnimatedStyle<ViewStyle>(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.xl }],
  }));
}
