import type { ReactElement } from 'react';
import { radii, spacing, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'info',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  const backgroundColor = useTheme().colors[tone].tint;
  return (
    <HStack
      gap="xs"
      style={{
        paddingHorizontal: spacing.sm + 2,
        paddingVertical: spacing.xs - 1,
        borderRadius: radii.pill,
        backgroundColor,
      }}
    >
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Text variant="caption" font="semibold" tone={tone} maxScale={1.5}>
        {label}
      </Text>
    </HStack>
  );
}
