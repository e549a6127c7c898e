import type { ReactElement } from 'react';
import { Card, CORNER_ARTWORK_CLEARANCE, CornerArtwork, Text } from '@/components/ui';
import { createStyleHook, spacing, type ArtworkPalette } from '@/theme';

const PROMINENT_HEIGHT = 170;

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
      <CornerArtwork palette={palette} />
      <Text variant="overline" tone="secondary" style={styles.text}>
        {overline}
      </Text>
      <Text variant="quote" style={styles.text}>
        {text}
      </Text>
    </Card>
  );
}

const useStyles = createStyleHook(() => ({
  card: { gap: spacing.sm },
  prominent: { minHeight: PROMINENT_HEIGHT, justifyContent: 'space-between' },
  text: { marginRight: CORNER_ARTWORK_CLEARANCE },
}));
