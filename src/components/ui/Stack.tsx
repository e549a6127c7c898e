import type { ReactElement, Ref } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { createStyleCache, spacing, type Spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
  wrap?: boolean;
  ref?: Ref<View>;
}

const getLayoutStyle = createStyleCache(
  (
    flexDirection: FlexStyle['flexDirection'],
    gap: Spacing | undefined,
    alignItems: FlexStyle['alignItems'],
    justifyContent: FlexStyle['justifyContent'],
    fill: boolean | undefined,
    wrap: boolean | undefined,
  ): FlexStyle => ({
    flexDirection,
    gap: gap && spacing[gap],
    alignItems,
    justifyContent,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  }),
);

function renderStack(
  direction: 'row' | 'column',
  { gap, align, justify, fill, wrap, style, ...props }: StackProps,
): ReactElement {
  const alignItems = align ?? (direction === 'row' ? 'center' : undefined);
  const layoutStyle = getLayoutStyle(direction, gap, alignItems, justify, fill, wrap);
  return <View style={[layoutStyle, style]} {...props} />;
}

export function VStack(props: StackProps): ReactElement {
  return renderStack('column', props);
}

export function HStack(props: StackProps): ReactElement {
  return renderStack('row', props);
}
