import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. FlashList throws on a late layout
 * event for an index that no longer exists, so this passes events only to a mounted cell's current handler.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}
