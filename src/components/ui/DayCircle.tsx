import type { ReactElement } from 'react';
import { createStyleHook, radii, sizes, useTheme, type RatingShade } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface DayCircleProps extends TouchableProps {
  text: string;
  /** `checked` replaces the text with a check mark. */
  appearance: 'selected' | 'checked' | 'marked' | 'ringed' | 'outlined' | 'plain';
  /** Replaces the colors of `appearance`. */
  shade?: RatingShade;
}

/** One day in a seven-column row. It narrows below 44 points on a small phone. */
export function DayCircle({ text, appearance, shade, ...props }: DayCircleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = {
    selected: colors.neutral.onFill,
    checked: colors.info.text,
    marked: colors.info.text,
    ringed: colors.info.text,
    outlined: colors.secondaryText,
    plain: colors.text,
  }[appearance];
  const isEmphasized = appearance === 'selected' || appearance === 'marked';
  return (
    <Touchable
      style={[
        styles.circle,
        styles[appearance],
        shade && { backgroundColor: shade.backgroundColor },
      ]}
      {...props}
    >
      {appearance === 'checked' ? (
        <Icon name="checkmark" color={color} />
      ) : (
        <Text font={isEmphasized ? 'bold' : 'regular'} color={shade?.color ?? color} maxScale={1.3}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  circle: {
    width: sizes.touchTarget,
    maxWidth: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.neutral.fill },
  checked: { borderWidth: 1, borderColor: colors.cardBorder, backgroundColor: colors.card },
  marked: { backgroundColor: colors.info.tint },
  ringed: { borderWidth: 1, borderColor: colors.info.text },
  outlined: { borderWidth: 2, borderStyle: 'dotted', borderColor: colors.separator },
  plain: {},
}));
