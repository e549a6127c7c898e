import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { artworkPalettes, ON_ARTWORK_COLOR, type ArtworkPalette } from '@/theme';
import { VStack } from './Stack';

interface ArtworkProps {
  size: number;
  palette?: ArtworkPalette;
  style?: StyleProp<ViewStyle>;
  /** Centred on the artwork. */
  children?: ReactNode;
}

/** Two soft overlapping glows. */
export function Artwork({
  size,
  palette = 'sunrise',
  style,
  children,
}: ArtworkProps): ReactElement {
  const id = useId();
  const { highlight, body, halo } = artworkPalettes[palette];
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={`${id}halo`}>
            <Stop offset={0.6} stopColor={halo} stopOpacity={0.85} />
            <Stop offset={0.8} stopColor={halo} stopOpacity={0.55} />
            <Stop offset={0.92} stopColor={halo} stopOpacity={0.13} />
            <Stop offset={1} stopColor={halo} stopOpacity={0} />
          </RadialGradient>
          {/* Android ignores a gradient's focal point, so the highlight has its own circle. */}
          <RadialGradient id={`${id}highlight`}>
            <Stop offset={0} stopColor={highlight} />
            <Stop offset={0.7} stopColor={highlight} stopOpacity={0.2} />
            <Stop offset={1} stopColor={highlight} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`${id}body`}>
            <Stop offset={0.5} stopColor={body} />
            <Stop offset={0.68} stopColor={body} stopOpacity={0.82} />
            <Stop offset={0.84} stopColor={body} stopOpacity={0.34} />
            <Stop offset={0.94} stopColor={body} stopOpacity={0.07} />
            <Stop offset={1} stopColor={body} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={55} cy={55} r={44} fill={`url(#${id}halo)`} />
        <Circle cx={48} cy={48} r={48} fill={`url(#${id}body)`} />
        <Circle cx={39} cy={37} r={27} fill={`url(#${id}highlight)`} />
      </Svg>
      <VStack align="center" justify="center" style={StyleSheet.absoluteFill}>
        {children}
      </VStack>
    </View>
  );
}

/** The Midpath mark: two circles whose overlap, Wise Mind, is filled. */
export function BrandMark({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={(width * 64) / 96} viewBox="0 0 96 64">
      <Circle cx={32} cy={32} r={30} fill="none" stroke={ON_ARTWORK_COLOR} strokeWidth={1.6} />
      <Circle cx={64} cy={32} r={30} fill="none" stroke={ON_ARTWORK_COLOR} strokeWidth={1.6} />
      <Path d="M48 6.62a30 30 0 0 1 0 50.76a30 30 0 0 1 0-50.76z" fill={ON_ARTWORK_COLOR} />
    </Svg>
  );
}
