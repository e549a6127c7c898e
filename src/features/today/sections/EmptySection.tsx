import type { ReactElement } from 'react';
import { Button, Card, Text } from '@/components/ui';
import type { Tone } from '@/theme';

interface EmptySectionProps {
  title: string;
  message: string;
  actionLabel: string;
  tone: Tone;
  onPress: () => void;
}

export function EmptySection({
  title,
  message,
  actionLabel,
  tone,
  onPress,
}: EmptySectionProps): ReactElement {
  return (
    <Card title={title}>
      <Text variant="label" font="regular" tone="secondary">
        {message}
      </Text>
      <Button
        isCompact
        variant="tinted"
        tone={tone}
        icon="add"
        label={actionLabel}
        onPress={onPress}
        style={{ alignSelf: 'flex-start' }}
      />
    </Card>
  );
}
