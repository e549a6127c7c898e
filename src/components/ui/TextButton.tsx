import type { ReactElement } from 'react';
import { sizes, spacing } from '@/theme';
import { Text, type TextTone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  tone?: TextTone;
  /** A small underlined link, for footnotes. */
  isFootnote?: boolean;
}

// The negative margin gives a 44-point target that takes only one line of layout.
const TARGET_STYLE = {
  minHeight: sizes.touchTarget,
  marginVertical: -spacing.md,
  paddingVertical: spacing.md,
  justifyContent: 'center',
  flexShrink: 1,
} as const;

export function TextButton({
  label,
  tone = 'info',
  isFootnote = false,
  style,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      hitSlop={{ left: spacing.sm, right: spacing.sm }}
      style={[TARGET_STYLE, style]}
      {...props}
    >
      {isFootnote ? (
        <Text variant="caption" tone="secondary" style={{ textDecorationLine: 'underline' }}>
          {label}
        </Text>
      ) : (
        <Text variant="label" font="semibold" tone={tone}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
