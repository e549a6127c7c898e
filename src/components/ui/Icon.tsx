import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { createStyleCache, radii, sizes, useTheme, type Tone } from '@/theme';
import { getTextColor, Text, type TextTone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

const getGlyphStyle = createStyleCache((fontSize: number, color: string) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize,
  color,
}));

const getBadgeStyle = createStyleCache((size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  borderRadius: radii.pill,
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor,
}));

/**
 * Decorative: the control that contains it carries the label. `AppShell` loads the font, so this
 * draws the glyph without the two components with which `Ionicons` checks for it.
 */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'neutral',
  color,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      aria-hidden
      allowFontScaling={false}
      style={getGlyphStyle(size, color ?? getTextColor(colors, tone))}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </NativeText>
  );
});

/** A step's number or letter on a tinted circle. */
export function TextBadge({
  text,
  tone = 'info',
  size = 30,
}: {
  text: string | number;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <View style={getBadgeStyle(size, useTheme().colors[tone].tint)}>
      <Text variant="label" font="bold" tone={tone} maxScale={1.2}>
        {text}
      </Text>
    </View>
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
  return (
    <View style={getBadgeStyle(size, useTheme().colors[tone].tint)}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}
