import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import {
  createStyleHook,
  getTextStyle,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '@/theme';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  autoFocus,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <HStack gap="sm" style={styles.field}>
      <Icon name="search-outline" tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={typography.body.maxScale}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('clearSearch')}
          hitSlop={spacing.md}
          onPress={() => onChangeText('')}
        >
          <Icon name="close-circle" tone="secondary" />
        </Touchable>
      )}
    </HStack>
  );
}

/** Looks like a `SearchField`, and opens a screen that has one. */
export function SearchButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.field, styles.button]} onPress={onPress}>
      <Icon name="search-outline" tone="secondary" />
      <Text tone="secondary" numberOfLines={1} maxScale={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  field: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: theme.colors.cardBorder,
    backgroundColor: theme.colors.card,
  },
  button: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  input: {
    ...getTextStyle(theme, 'body'),
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + 2,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: theme.colors.text,
  },
}));
