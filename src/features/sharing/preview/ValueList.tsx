import type { ReactElement } from 'react';
import { HStack, Separator, Text, VStack } from '@/components/ui';
import { useIsLargeText, type Tone } from '@/theme';
import type { LabeledValue, PreviewSection } from './EntryPreview';

function ValueRow({
  label,
  value,
  details = '',
  isMuted = false,
  tone,
}: LabeledValue & { tone: Tone }): ReactElement {
  return (
    <VStack accessible>
      <HStack justify="space-between" align="flex-start" gap="sm" wrap={useIsLargeText()}>
        <Text variant="label" font="regular">
          {label}
        </Text>
        <Text
          variant="label"
          font="semibold"
          tone={isMuted ? 'secondary' : tone}
          style={{ flexShrink: 0, maxWidth: '100%' }}
        >
          {value}
        </Text>
      </HStack>
      {details !== '' && (
        <Text variant="caption" tone="secondary">
          {details}
        </Text>
      )}
    </VStack>
  );
}

/** A section of a card, below a separator. It renders nothing without `values`. */
export function ValueList({ title, tone, values }: PreviewSection): ReactElement | null {
  if (values.length === 0) return null;
  return (
    <>
      <Separator />
      <VStack gap="sm">
        {title !== undefined && (
          <Text variant="overline" tone="secondary">
            {title}
          </Text>
        )}
        {values.map((value, index) => (
          <ValueRow key={index} tone={tone} {...value} />
        ))}
      </VStack>
    </>
  );
}
