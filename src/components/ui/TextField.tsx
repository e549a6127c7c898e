import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/hooks';
import {
  createStyleHook,
  getTextStyle,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '@/theme';
import { VStack } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose card or row already shows the label. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="caption" font="medium" tone="danger">
      {message}
    </Text>
  ) : null;
}

export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" font="semibold">
      {children}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <VStack gap="sm">
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={typography.body.maxScale}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.info.text}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </VStack>
  );
}

const useStyles = createStyleHook((theme) => ({
  input: {
    ...getTextStyle(theme, 'body'),
    // A line height misaligns the text of a single-line input on iOS.
    lineHeight: undefined,
    minHeight: sizes.button - spacing.xs,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: theme.colors.track,
    color: theme.colors.text,
  },
  multiline: { minHeight: 2 * sizes.button, textAlignVertical: 'top' },
  focused: { borderColor: theme.colors.info.text },
  invalid: { borderColor: theme.colors.danger.text },
}));
