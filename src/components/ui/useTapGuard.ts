import { useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

/** From one touch down to the next. Both platforms allow about 300 ms from touch up. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
/** Less than the distance between two neighbouring controls. */
const DOUBLE_TAP_DISTANCE = 20;

/** Shared by every control, because the first tap can put another control under the finger. */
let lastTap: NativeTouchEvent | undefined;

function isSecondTap(touch: NativeTouchEvent): boolean {
  return (
    lastTap !== undefined &&
    Math.abs(touch.timestamp - lastTap.timestamp) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(touch.pageX - lastTap.pageX, touch.pageY - lastTap.pageY) < DOUBLE_TAP_DISTANCE
  );
}

interface TapGuard {
  recordTouch: (event: GestureResponderEvent) => void;
  /** Returns false for the second tap of a double tap. A screen reader's press has no touch, and passes. */
  acceptPress: () => boolean;
}

/** With `isRepeatable`, a tap starts no double tap, so every tap of a series counts. */
export function useTapGuard(isRepeatable: boolean): TapGuard {
  const pendingTouch = useRef<NativeTouchEvent>(null);
  return {
    recordTouch: ({ nativeEvent }) => (pendingTouch.current = nativeEvent),
    acceptPress() {
      const touch = pendingTouch.current;
      pendingTouch.current = null;
      if (!touch) return true;
      if (isSecondTap(touch)) return false;
      if (!isRepeatable) lastTap = touch;
      return true;
    },
  };
}
