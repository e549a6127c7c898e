import type { ReactElement, Ref } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type Spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
  wrap?: boolean;
  ref?: Ref<View>;
}

export function VStack({
  gap,
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: FlexStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function HStack({ align = 'center', style, ...props }: StackProps): ReactElement {
  return <VStack align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
