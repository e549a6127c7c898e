import type { ReactElement } from 'react';
import { useAnnouncement } from '@/hooks';
import { radii, spacing, useIsLargeText, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface NoticeProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** For a fixed part of a screen, such as a caution, which a screen reader should not announce. */
  isStatic?: boolean;
  /** Sets the message in smaller text. */
  isCompact?: boolean;
  /** Limits enlargement, so that the actions fit in the space above the tab bar. */
  isBanner?: boolean;
  actions?: { label: string; onPress: () => void }[];
}

/** A tinted banner for a state that the user should know about: offline, failed, paused, a caution. */
export function Notice({
  title,
  message,
  tone = 'info',
  icon,
  isStatic = false,
  isCompact = false,
  isBanner = false,
  actions = [],
}: NoticeProps): ReactElement {
  const backgroundColor = useTheme().colors[tone].tint;
  const isLargeText = useIsLargeText();
  const defaultIcon = tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline';
  const maxScale = isBanner ? 1.4 : undefined;
  useAnnouncement(isStatic ? undefined : [title, message].filter(Boolean).join('. '));
  return (
    <HStack
      align="flex-start"
      gap="md"
      style={{ padding: spacing.md + 2, borderRadius: radii.control, backgroundColor }}
    >
      {!isLargeText && <Icon name={icon ?? defaultIcon} tone={tone} />}
      <VStack fill gap="xs">
        {title !== undefined && (
          <Text variant="label" font="semibold" maxScale={maxScale}>
            {title}
          </Text>
        )}
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          variant={isCompact ? 'caption' : 'label'}
          font="regular"
          maxScale={maxScale}
        >
          {message}
        </Text>
        {actions.length > 0 && (
          <HStack gap="xl" wrap style={{ marginTop: spacing.sm }}>
            {actions.map((action) => (
              <TextButton key={action.label} tone={tone} {...action} />
            ))}
          </HStack>
        )}
      </VStack>
    </HStack>
  );
}
