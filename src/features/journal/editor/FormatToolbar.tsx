import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Icon, Text, Touchable } from '@/components/ui';
import type { TextFormat } from '@/services/editor/RichTextEditor';
import { createStyleHook, radii, sizes, useTheme } from '@/theme';

const FORMATS: TextFormat[] = ['bold', 'italic', 'unorderedList', 'orderedList'];

interface FormatToolbarProps {
  activeFormats: readonly unknown[];
  onToggle: (format: TextFormat) => void;
}

/** Replaces pell's toolbar, whose buttons have no accessible names. */
export function FormatToolbar({ activeFormats, onToggle }: FormatToolbarProps): ReactElement {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <HStack role="toolbar" style={styles.toolbar}>
      {FORMATS.map((format) => {
        const isActive = activeFormats.includes(format);
        const color = isActive ? colors.info.onFill : colors.text;
        return (
          <Touchable
            key={format}
            role="checkbox"
            aria-label={t(`editor.formats.${format}`)}
            aria-checked={isActive}
            style={[styles.button, isActive && styles.activeButton]}
            onPress={() => onToggle(format)}
          >
            {format === 'unorderedList' ? (
              <Icon name="list" size={22} color={color} />
            ) : (
              <Text
                variant={format === 'italic' ? 'quote' : 'lead'}
                font={format === 'italic' ? 'serif' : 'bold'}
                color={color}
                maxScale={1.2}
              >
                {t(`editor.formatSymbols.${format}`)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </HStack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toolbar: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  activeButton: { backgroundColor: colors.info.fill },
}));
