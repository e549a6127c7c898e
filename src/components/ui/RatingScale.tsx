import type { ReactElement } from 'react';
import { createStyleCache, radii, sizes, spacing, useTheme, type Tone } from '@/theme';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RatingScaleProps {
  label: string;
  maxRating: number;
  value: number | null;
  /** Receives null when the selected rating is tapped again. */
  onChange: (rating: number | null) => void;
  getRatingLabel: (rating: number) => string;
  tone: Tone;
  /** Lower cells that sit closer together, for a `RatingRow`. */
  isCompact?: boolean;
  /** Replaces the digits. Without it, the ratings below the selected one are tinted like a meter. */
  renderRating?: (rating: number, color: string) => ReactElement;
}

const getCellStyle = createStyleCache((isCompact: boolean, backgroundColor: string) => ({
  flex: 1,
  minHeight: isCompact ? sizes.touchTarget - spacing.xs : sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: isCompact ? radii.cell + 2 : radii.control,
  backgroundColor,
}));

/** One tap sets a rating from 0 to `maxRating`. */
export function RatingScale({
  label,
  maxRating,
  value,
  onChange,
  getRatingLabel,
  tone,
  isCompact = false,
  renderRating,
}: RatingScaleProps): ReactElement {
  const { colors } = useTheme();
  const gap = isCompact ? spacing.xs : spacing.xs + 2;

  function getCellColors(rating: number): { backgroundColor: string; color: string } {
    if (!renderRating && rating === 0 && value === 0)
      return { backgroundColor: colors.secondaryText, color: colors.neutral.onFill };
    if (rating === value) return { backgroundColor: colors[tone].fill, color: colors[tone].onFill };
    if (!renderRating && value !== null && rating < value)
      return { backgroundColor: colors[tone].tint, color: colors[tone].text };
    return { backgroundColor: colors.track, color: colors.secondaryText };
  }

  return (
    <HStack role="radiogroup" aria-label={label} style={{ gap }}>
      {Array.from({ length: maxRating + 1 }, (_, rating) => {
        const { backgroundColor, color } = getCellColors(rating);
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-label={getRatingLabel(rating)}
            aria-checked={rating === value}
            hitSlop={gap / 2}
            onPress={() => onChange(rating === value ? null : rating)}
            style={getCellStyle(isCompact, backgroundColor)}
          >
            {renderRating?.(rating, color) ?? (
              <Text
                variant={isCompact ? 'label' : 'heading'}
                font="semibold"
                color={color}
                maxScale={1.5}
              >
                {rating}
              </Text>
            )}
          </Touchable>
        );
      })}
    </HStack>
  );
}
