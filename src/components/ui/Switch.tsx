import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyleHook, MOTION_DURATION_MS, ON_ARTWORK_COLOR, radii, spacing } from '@/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchState {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]} />
    </View>
  );
}

export function Switch({ label, isOn, onChange }: SwitchState & { label: string }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      hitSlop={spacing.sm}
      onPress={() => onChange(!isOn)}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

/** A row that toggles wherever it is pressed. */
export function SwitchRow({
  isOn,
  onChange,
  ...props
}: SwitchState & Omit<ListRowProps, 'onPress' | 'trailing'>): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchTrack isOn={isOn} />}
      {...props}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.separator,
  },
  activeTrack: { backgroundColor: colors.info.fill },
  activeThumb: { backgroundColor: colors.info.onFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: ON_ARTWORK_COLOR,
  },
}));
