import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork, Card, Text } from '@/components/ui';
import { createStyleHook, radii, spacing, type ArtworkPalette } from '@/theme';

const ARTWORK_SIZE = 170;

interface AffirmationPanelProps {
  overline: string;
  text: string;
  palette?: ArtworkPalette;
  /** A taller card, for the top of a screen. */
  isProminent?: boolean;
  onPress?: () => void;
}

export function AffirmationPanel({
  overline,
  text,
  palette,
  isProminent = false,
  onPress,
}: AffirmationPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.card, isProminent && styles.prominent]} onPress={onPress}>
      <View style={[StyleSheet.absoluteFill, styles.artworkClip]}>
        <Artwork size={ARTWORK_SIZE} palette={palette} style={styles.artwork} />
      </View>
      <Text variant="overline" tone="secondary" style={styles.text}>
        {overline}
      </Text>
      <Text variant="quote" style={styles.text}>
        {text}
      </Text>
    </Card>
  );
}

const useStyles = createStyleHook(({ scheme }) => ({
  card: { gap: spacing.sm },
  prominent: { minHeight: ARTWORK_SIZE, justifyContent: 'space-between' },
  artworkClip: { borderRadius: radii.card - 1, overflow: 'hidden' },
  artwork: {
    position: 'absolute',
    top: -ARTWORK_SIZE / 4,
    right: -ARTWORK_SIZE / 4,
    // Text can overlap the artwork's edge, and light text needs the dimmer glow.
    opacity: scheme === 'dark' ? 0.5 : 0.75,
  },
  text: { marginRight: ARTWORK_SIZE * 0.4 },
}));
