import type { TextStyle } from 'react-native';

/** One family per weight: Android ignores a custom font when `fontWeight` is also set. */
export const fontFamilies = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
  serif: 'InstrumentSerif_400Regular_Italic',
} as const;

/** The serif is smaller than DM Sans at the same point size. */
export const SERIF_SCALE = 1.14;

export interface TypeStyle extends TextStyle {
  fontSize: number;
  lineHeight: number;
  /** The most that the system's text size may enlarge this style. */
  maxScale: number;
}

export const typography = {
  display: {
    fontFamily: fontFamilies.bold,
    fontSize: 48,
    lineHeight: 60,
    letterSpacing: -1.6,
    maxScale: 1.2,
  },
  figure: {
    fontFamily: fontFamilies.regular,
    fontSize: 40,
    lineHeight: 46,
    letterSpacing: -1.4,
    maxScale: 1.3,
  },
  title: {
    fontFamily: fontFamilies.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.8,
    maxScale: 1.3,
  },
  compactTitle: {
    fontFamily: fontFamilies.bold,
    fontSize: 22,
    lineHeight: 36,
    letterSpacing: -0.8,
    maxScale: 1,
  },
  quote: { fontFamily: fontFamilies.serif, fontSize: 25, lineHeight: 30, maxScale: 1.6 },
  subtitle: {
    fontFamily: fontFamilies.semibold,
    fontSize: 22,
    lineHeight: 29,
    letterSpacing: -0.4,
    maxScale: 1.6,
  },
  lead: { fontFamily: fontFamilies.regular, fontSize: 18, lineHeight: 26, maxScale: 2 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22, maxScale: 2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22, maxScale: 2 },
  label: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20, maxScale: 2 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    maxScale: 2,
  },
  micro: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14, maxScale: 1.2 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;
