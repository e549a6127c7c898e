import { CARD_COLLECTIONS } from '@midpath/core';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { EdgeFade } from '@/components/layout';
import { getLastPressedControl, useEnterAnimation, useToastOffset } from '@/components/ui';
import { useRangeLoad } from '@/store';
import { spacing } from '@/theme';
import { HelpCard } from './HelpCard';
import { useHelpOffer } from './useHelpOffer';

const TOP_STYLE = { position: 'absolute', top: spacing.md, left: 0, right: 0 } as const;

interface HelpBarProps {
  date: string;
  /** The height of the home bar, on a screen without a tab bar. */
  bottomInset?: number;
}

/**
 * A screen's `banner` that offers help until it is dismissed, and again after each new answer that calls
 * for it. A past card offers it only for an answer that is given now.
 */
export function HelpBar(props: HelpBarProps): ReactElement {
  const { status } = useRangeLoad(CARD_COLLECTIONS, { startDate: props.date, endDate: props.date });
  // The key keeps a past card's answers from counting as new when they load.
  return <DismissibleHelpBar key={status} {...props} />;
}

function DismissibleHelpBar({ date, bottomInset = 0 }: HelpBarProps): ReactElement | null {
  const { level, triggerKeys, isCurrentCard } = useHelpOffer(date);
  const isFocused = useIsFocused();
  const [dismissedKeys, setDismissedKeys] = useState(isCurrentCard ? [] : triggerKeys);
  const remainingKeys = dismissedKeys.filter((key) => triggerKeys.includes(key));
  if (remainingKeys.length < dismissedKeys.length) setDismissedKeys(remainingKeys);

  if (!level || !isFocused || remainingKeys.length === triggerKeys.length) return null;
  return (
    <EdgeBar key={triggerKeys.join()} bottomInset={bottomInset}>
      <HelpCard level={level} onDismiss={() => setDismissedKeys(triggerKeys)} />
    </EdgeBar>
  );
}

/**
 * Sits below the scrolling content. It goes over the top instead if it would hide the control that was just
 * pressed, or be hidden by the keyboard.
 */
function EdgeBar({
  bottomInset,
  children,
}: {
  bottomInset: number;
  children: ReactNode;
}): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const enterStyle = useEnterAnimation();
  const setToastOffset = useToastOffset();
  const barRef = useRef<View>(null);
  const pressedControl = useRef(getLastPressedControl()?.current);
  const [isAtTop, setIsAtTop] = useState(() => Keyboard.isVisible());

  function handleLayout(): void {
    if (isAtTop) return setToastOffset(0);
    barRef.current?.measureInWindow((_barX, barTop, _barWidth, barHeight) => {
      setToastOffset(windowHeight - barTop);
      pressedControl.current?.measureInWindow((_x, top, _width, height) =>
        setIsAtTop(top + height > barTop - spacing.lg && top < barTop + barHeight),
      );
      pressedControl.current = null;
    });
  }

  return (
    <View
      ref={barRef}
      style={[
        { paddingHorizontal: spacing.md },
        isAtTop ? TOP_STYLE : { paddingBottom: Math.max(bottomInset, spacing.md) },
      ]}
      onLayout={handleLayout}
    >
      {!isAtTop && <EdgeFade />}
      <Animated.View style={enterStyle}>{children}</Animated.View>
    </View>
  );
}
