import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  createStyleCache,
  fontFamilies,
  getTextStyle,
  typography,
  useTheme,
  type Colors,
  type TextVariant,
  type Tone,
} from '@/theme';

export type TextTone = Tone | 'secondary';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides `tone`, for text on a fill. */
  color?: string;
  font?: keyof typeof fontFamilies;
  align?: 'center' | 'right';
  /** Lowers the variant's limit on enlargement, for text in a cell of fixed width. */
  maxScale?: number;
}

export function getTextColor(colors: Colors, tone: TextTone): string {
  return tone === 'secondary' ? colors.secondaryText : colors[tone].text;
}

const getStyle = createStyleCache(
  (
    textScale: number,
    variant: TextVariant,
    color: string,
    font: TextProps['font'],
    textAlign: TextProps['align'],
    maxScale: number | undefined,
  ) => ({
    ...getTextStyle({ textScale }, variant, maxScale),
    ...(font && { fontFamily: fontFamilies[font] }),
    color,
    textAlign,
    flexShrink: 1,
  }),
);

export function Text({
  variant = 'body',
  tone = 'neutral',
  color,
  font,
  align,
  maxScale,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, textScale } = useTheme();
  const textColor = color ?? getTextColor(colors, tone);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale ?? typography[variant].maxScale}
      style={[getStyle(textScale, variant, textColor, font, align, maxScale), style]}
      {...props}
    />
  );
}
