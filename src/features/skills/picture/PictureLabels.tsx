import type { LabelSlot, PictureLabel } from '@midpath/core';
import type { ReactElement } from 'react';
import { HStack, Text, VStack } from '@/components/ui';
import { createStyleHook, radii, spacing } from '@/theme';

const LEGEND_KEY_SIZE = 24;

function LegendKey({ children }: { children: string }): ReactElement {
  return (
    <VStack align="center" justify="center" style={useStyles().legendKey}>
      <Text variant="caption" font="bold" maxScale={1.2}>
        {children}
      </Text>
    </VStack>
  );
}

/** Returns the label's letter, or its number among the labels that have none. */
export function getLegendKey(labels: PictureLabel[], label: PictureLabel): string {
  return label.letter ?? String(labels.filter(({ letter }) => !letter).indexOf(label) + 1);
}

interface SlotLabelProps {
  label: PictureLabel;
  slot: LabelSlot;
  color: string;
  /** Replaces the words while a legend holds them. */
  legendKey: string | null;
}

export function SlotLabel({ label, slot, color, legendKey }: SlotLabelProps): ReactElement {
  const align = slot.isLeftAligned ? undefined : 'center';
  const { variant = 'label' } = slot;
  const letter = label.letter !== undefined && (
    <Text variant="subtitle" color={color} maxScale={1.2}>
      {label.letter}
    </Text>
  );
  if (legendKey !== null) return letter || <LegendKey>{legendKey}</LegendKey>;
  return (
    <>
      {letter}
      <Text
        variant={variant}
        font={variant === 'quote' ? 'serif' : 'semibold'}
        color={color}
        align={align}
      >
        {label.title}
      </Text>
      {label.detail !== undefined && (
        <Text variant="caption" color={color} align={align}>
          {label.detail}
        </Text>
      )}
    </>
  );
}

export function Legend({ labels }: { labels: PictureLabel[] }): ReactElement {
  return (
    <VStack gap="sm" style={useStyles().legend}>
      {labels.map((label, index) => (
        <HStack key={index} gap="sm">
          <LegendKey>{getLegendKey(labels, label)}</LegendKey>
          <VStack fill>
            <Text variant="label" font="semibold">
              {label.title}
            </Text>
            {label.detail !== undefined && (
              <Text variant="caption" tone="secondary">
                {label.detail}
              </Text>
            )}
          </VStack>
        </HStack>
      ))}
    </VStack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  legend: { padding: spacing.lg, paddingTop: spacing.md },
  legendKey: {
    width: LEGEND_KEY_SIZE,
    height: LEGEND_KEY_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.sheet,
  },
}));
