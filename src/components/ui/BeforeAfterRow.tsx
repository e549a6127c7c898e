import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/theme';
import { Icon } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

interface BeforeAfterRowProps {
  title: string;
  subtitle: string;
  before: string;
  after: string;
  /** The hue of what is measured. It never depends on the direction of the change. */
  tone?: Tone;
  isLarge?: boolean;
}

/** Two figures with an arrow between them. */
export function BeforeAfterRow({
  title,
  subtitle,
  before,
  after,
  tone = 'neutral',
  isLarge = false,
}: BeforeAfterRowProps): ReactElement {
  const { t } = useTranslation('common');
  const variant = isLarge ? 'figure' : 'subtitle';
  return (
    <HStack
      accessible
      aria-label={t('beforeAfter', { label: `${title}, ${subtitle}`, before, after })}
      gap="md"
    >
      <VStack fill>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      </VStack>
      <HStack gap="sm">
        <Text variant={variant} font="regular" tone="secondary">
          {before}
        </Text>
        <Icon name="arrow-forward" size={16} tone="secondary" />
        <Text variant={variant} font="medium" tone={tone}>
          {after}
        </Text>
      </HStack>
    </HStack>
  );
}
