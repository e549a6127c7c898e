import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import {
  createStyleHook,
  sizes,
  spacing,
  useIsLargeText,
  useIsNarrowScreen,
  type Tone,
} from '@/theme';
import { Card } from './Card';
import { Icon, IconBadge, type IconName } from './Icon';
import { Separated } from './Separator';
import { VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** A current setting, shown before the chevron. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. It may contain controls only if the row has no `onPress`. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  trailing,
  disabled,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isValueBelowTitle = (useIsNarrowScreen() && icon !== undefined) || isLargeText;
  const valueText = value !== undefined && (
    <Text
      variant="label"
      font="regular"
      tone="secondary"
      numberOfLines={isValueBelowTitle ? undefined : 1}
      style={!isValueBelowTitle && styles.value}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !isLargeText && <IconBadge name={icon} tone={tone} />}
      <VStack fill>
        <Text variant="heading">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
        {isValueBelowTitle && valueText}
      </VStack>
      {!isValueBelowTitle && valueText}
      {trailing ?? (onPress && <Icon name="chevron-forward" tone="secondary" size={18} />)}
    </>
  );
  if (!onPress)
    return (
      <View style={styles.row} {...props}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
}

/** A card of `ListRow`s with separators between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={useStyles().group}>
      <Separated>{children}</Separated>
    </Card>
  );
}

const useStyles = createStyleHook(() => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md - 2,
  },
  value: { maxWidth: '45%' },
  group: { gap: 0, paddingVertical: spacing.xs },
}));
