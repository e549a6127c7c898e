import type { ReactElement } from 'react';
import { radii, sizes, spacing, useTheme, type Tone } from '@/theme';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RatingScaleProps {
  label: string;
  maxRating: number;
  value: number | null;
  /** Receives null when the selected rating is tapped again. */
  onChange: (rating: number | null) => void;
  getRatingLabel: (rating: number) => string;
  tone: Tone;
  /** Replaces the digits. Without it, the ratings below the selected one are tinted like a meter. */
  renderRating?: (rating: number, color: string) => ReactElement;
}

const CELL_STYLE = {
  flex: 1,
  minHeight: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.control,
} as const;

/** One tap sets a rating from 0 to `maxRating`. */
export function RatingScale({
  label,
  maxRating,
  value,
  onChange,
  getRatingLabel,
  tone,
  renderRating,
}: RatingScaleProps): ReactElement {
  const { colors } = useTheme();

  function getCellColors(rating: number): { backgroundColor: string; color: string } {
    if (rating === value) return { backgroundColor: colors[tone].fill, color: colors[tone].onFill };
    if (!renderRating && value !== null && rating < value)
      return { backgroundColor: colors[tone].tint, color: colors[tone].text };
    return { backgroundColor: colors.track, color: colors.secondaryText };
  }

  return (
    <HStack role="radiogroup" aria-label={label} style={{ gap: spacing.xs + 2 }}>
      {Array.from({ length: maxRating + 1 }, (_, rating) => {
        const { backgroundColor, color } = getCellColors(rating);
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-label={getRatingLabel(rating)}
            aria-checked={rating === value}
            hitSlop={3}
            onPress={() => onChange(rating === value ? null : rating)}
            style={[CELL_STYLE, { backgroundColor }]}
          >
            {renderRating?.(rating, color) ?? (
              <Text variant="heading" color={color} maxScale={1.5}>
                {rating}
              </Text>
            )}
          </Touchable>
        );
      })}
    </HStack>
  );
}
