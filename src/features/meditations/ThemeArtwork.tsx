import type { MeditationTheme } from '@midpath/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/ui';
import { artworkPalettes, ON_ARTWORK_COLOR, radii, type ArtworkPalette } from '@/theme';

export const THEME_ARTWORK: Record<MeditationTheme, { icon: IconName; palette: ArtworkPalette }> = {
  skills: { icon: 'compass-outline', palette: 'sunrise' },
  calm: { icon: 'leaf-outline', palette: 'meadow' },
  breath: { icon: 'infinite-outline', palette: 'sky' },
  sleep: { icon: 'moon-outline', palette: 'dusk' },
  body: { icon: 'body-outline', palette: 'sand' },
  acceptance: { icon: 'hand-left-outline', palette: 'meadow' },
  compassion: { icon: 'heart-outline', palette: 'rose' },
  kindness: { icon: 'flower-outline', palette: 'sunrise' },
  emotions: { icon: 'partly-sunny-outline', palette: 'dusk' },
  thoughts: { icon: 'cloud-outline', palette: 'sky' },
  senses: { icon: 'ear-outline', palette: 'rose' },
  gratitude: { icon: 'sunny-outline', palette: 'sand' },
  focus: { icon: 'disc-outline', palette: 'dusk' },
  movement: { icon: 'footsteps-outline', palette: 'meadow' },
  awareness: { icon: 'eye-outline', palette: 'sky' },
};

/** A theme's icon on its gradient. A native gradient is cheaper than `Artwork`'s SVG in a long list. */
export function ThemeArtwork({
  theme,
  size,
  radius = radii.control,
}: {
  theme: MeditationTheme;
  size: number;
  radius?: number;
}): ReactElement {
  const { icon, palette } = THEME_ARTWORK[theme];
  const { highlight, body, halo } = artworkPalettes[palette];
  return (
    <LinearGradient
      colors={[highlight, body, body, halo]}
      locations={[0, 0.42, 0.62, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{
        width: size,
        height: size,
        borderRadius: radius,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size * 0.46} color={ON_ARTWORK_COLOR} />
    </LinearGradient>
  );
}
