import { MEDITATION_THEMES, type MeditationTheme } from '@midpath/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { createStyleHook, radii, spacing } from '@/theme';
import { ThemeArtwork } from '../ThemeArtwork';

const ARTWORK_SIZE = 52;

interface ThemePickerProps {
  selectedTheme: MeditationTheme | null;
  onChange: (changes: { theme: MeditationTheme | null }) => void;
}

/** A row of themes that scrolls sideways. Pressing the selected one clears it. */
export const ThemePicker = memo(function ThemePicker({
  selectedTheme,
  onChange,
}: ThemePickerProps): ReactElement {
  const { t } = useTranslation('meditations');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {MEDITATION_THEMES.map((theme) => {
        const isSelected = theme === selectedTheme;
        return (
          <Touchable
            key={theme}
            role="checkbox"
            aria-label={t(`themes.${theme}`)}
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => onChange({ theme: isSelected ? null : theme })}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <ThemeArtwork theme={theme} size={ARTWORK_SIZE} radius={radii.pill} />
            </View>
            <Text
              variant="caption"
              font={isSelected ? 'bold' : 'medium'}
              tone={isSelected ? 'neutral' : 'secondary'}
              maxScale={1.5}
            >
              {t(`themes.${theme}`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  scrollView: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  option: { alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.text },
}));
