import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, radii, type ArtworkPalette } from '@/theme';
import { Artwork } from './Artwork';

const ARTWORK_SIZE = 160;

/** The right margin that keeps a card's text off the artwork. */
export const CORNER_ARTWORK_CLEARANCE = ARTWORK_SIZE / 2;

/** A glow in the top right corner of a `Card`. It must be the card's first child. */
export function CornerArtwork({ palette }: { palette?: ArtworkPalette }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <Artwork size={ARTWORK_SIZE} palette={palette} style={styles.artwork} />
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  clip: { borderRadius: radii.card - 1, overflow: 'hidden' },
  artwork: {
    position: 'absolute',
    top: -ARTWORK_SIZE * 0.3,
    right: -ARTWORK_SIZE * 0.35,
    opacity: 0.85,
  },
}));
