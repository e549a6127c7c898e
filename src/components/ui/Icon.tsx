import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, sizes, useTheme, type Tone } from '@/theme';
import { getTextColor, type TextTone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 20, tone = 'neutral', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? getTextColor(colors, tone)} />
  );
}

/** An icon on a tinted circle. */
export function IconBadge({
  name,
  tone = 'info',
  size = sizes.touchTarget,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const backgroundColor = useTheme().colors[tone].tint;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}
