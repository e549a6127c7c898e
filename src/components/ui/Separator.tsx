import { Children, Fragment, isValidElement, memo, type ReactElement, type ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '@/theme';

/** A dotted rule. iOS cannot draw a dotted border on one side of a view. */
export const Separator = memo(function Separator(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line
        x1={1}
        x2="100%"
        y1={1}
        y2={1}
        stroke={colors.separator}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray="0.1 4"
      />
    </Svg>
  );
});

/** Puts a `Separator` between its children. */
export function Separated({ children }: { children: ReactNode }): ReactElement[] {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Separator />}
        {child}
      </Fragment>
    ));
}
