import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '@/theme';
import { Card } from './Card';
import { VStack } from './Stack';

/** Placeholder cards. Pass the heights of the cards that are loading. */
export function Skeleton({ cardHeights }: { cardHeights: readonly number[] }): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <VStack accessible role="progressbar" aria-label={t('loading')} gap="md">
      {cardHeights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <View style={styles.heading} />
          <View style={styles.body} />
        </Card>
      ))}
    </VStack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  heading: {
    width: '40%',
    height: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  body: { flex: 1, borderRadius: radii.control, backgroundColor: colors.track },
}));
