import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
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
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale ?? typography[variant].maxScale}
      style={[
        getTextStyle(theme, variant, maxScale),
        { color: color ?? getTextColor(theme.colors, tone), textAlign: align, flexShrink: 1 },
        font && { fontFamily: fontFamilies[font] },
        style,
      ]}
      {...props}
    />
  );
}
