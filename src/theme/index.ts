export {
  artworkPalettes,
  darkColors,
  lightColors,
  mixColors,
  ON_ARTWORK_COLOR,
  type ArtworkPalette,
  type Colors,
  type Tone,
  type ToneColors,
} from './colors';
export { MOTION_DURATION_MS, radii, sizes, spacing, type Spacing } from './metrics';
export { listRatingShades, type RatingShade } from './ratingShades';
export { TARGET_GROUP_TONES } from './targetTones';
export {
  createStyleCache,
  createStyleHook,
  createThemes,
  defaultThemes,
  getTextStyle,
  LargeTextContext,
  ThemeContext,
  useIsLargeText,
  useIsNarrowScreen,
  useTheme,
  type Theme,
  type Themes,
} from './Theme';
export {
  fontFamilies,
  SERIF_SCALE,
  typography,
  type TextVariant,
  type TypeStyle,
} from './typography';
