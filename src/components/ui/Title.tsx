import { memo, type ReactElement } from 'react';
import { getTextStyle, SERIF_SCALE, useTheme, type TextVariant } from '@/theme';
import { Text } from './Text';

interface TitleProps {
  children: string;
  /** How many of the last words are set in the italic serif. The first word never is. */
  serifWordCount?: number;
  align?: 'center';
  /** `subtitle` is for a card's title. */
  variant?: 'title' | 'compactTitle' | 'subtitle';
}

export function SerifText({
  variant,
  children,
}: {
  variant: TextVariant;
  children: string;
}): ReactElement {
  const fontSize = getTextStyle(useTheme(), variant).fontSize * SERIF_SCALE;
  return (
    <Text variant={variant} font="serif" style={{ fontSize, letterSpacing: -0.4 }}>
      {children}
    </Text>
  );
}

export const Title = memo(function Title({
  children,
  serifWordCount = 1,
  align,
  variant = 'title',
}: TitleProps): ReactElement {
  const words = children.split(' ');
  const splitIndex = Math.max(1, words.length - serifWordCount);
  const serifWords = words.slice(splitIndex).join(' ');
  return (
    <Text variant={variant} role="heading" align={align}>
      {words.slice(0, splitIndex).join(' ')}
      {serifWords !== '' && ' '}
      {serifWords !== '' && <SerifText variant={variant}>{serifWords}</SerifText>}
    </Text>
  );
});
