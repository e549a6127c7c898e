import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';
import { typography, type TextVariant } from './typography';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** Enlarges text on top of the system's text size. */
  textScale: number;
}

export type Themes = Record<Theme['scheme'], Theme>;

export function createThemes(textScale = 1): Themes {
  return {
    light: { scheme: 'light', colors: lightColors, textScale },
    dark: { scheme: 'dark', colors: darkColors, textScale },
  };
}

export const defaultThemes = createThemes();

export const ThemeContext = createContext(defaultThemes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Overrides the result of `useIsLargeText`. */
export const LargeTextContext = createContext<boolean | null>(null);

/** True when text is large enough that side-by-side layouts should stack. */
export function useIsLargeText(): boolean {
  const scale = useWindowDimensions().fontScale * useTheme().textScale;
  return useContext(LargeTextContext) ?? scale >= 1.4;
}

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < 370;
}

export function getTextStyle(
  theme: Pick<Theme, 'textScale'>,
  variant: TextVariant,
  maxScaleOverride?: number,
): TextStyle & { fontSize: number } {
  const { maxScale, ...style } = typography[variant];
  const scale = Math.min(theme.textScale, maxScaleOverride ?? maxScale);
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}

/** Returns a hook that gives the styles of `buildStyles`, built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const cache = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = cache.get(theme) ?? StyleSheet.create(buildStyles(theme));
    cache.set(theme, styles);
    return styles;
  };
}

/** Returns `buildStyle` with one style per distinct list of arguments, so that equal elements share it. */
export function createStyleCache<
  Arguments extends (string | number | boolean | undefined)[],
  Style extends TextStyle,
>(buildStyle: (...styleArguments: Arguments) => Style): (...styleArguments: Arguments) => Style {
  const cache = new Map<string, Style>();
  return (...styleArguments) => {
    const key = styleArguments.join();
    let style = cache.get(key);
    if (!style) {
      style = StyleSheet.create({ style: buildStyle(...styleArguments) }).style;
      cache.set(key, style);
    }
    return style;
  };
}
