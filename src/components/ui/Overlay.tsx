import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, type StyleProp, type View, type ViewStyle } from 'react-native';
import { useToast } from '@/hooks';
import { useServices } from '@/services';
import { getLastPressedControl } from './Touchable';

export interface OverlayProps {
  /** Called by a tap on the scrim, and by Android's back button. */
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shows the overlay with `id`, or removes it if `overlay` is null. */
export const OverlayHostContext = createContext<(id: string, overlay: OverlayProps | null) => void>(
  () => {
    throw new Error('Overlay requires an OverlayHost');
  },
);

/**
 * Renders its children above the whole screen, in the nearest `OverlayHost`. A native modal would draw
 * above toasts and the app lock, and iOS cannot dismiss two of them at once.
 *
 * The children get new props one render late, so a text input's state must live inside them.
 */
export function Overlay(props: OverlayProps): null {
  const id = useId();
  const showToast = useToast();
  const setOverlay = useContext(OverlayHostContext);
  useLayoutEffect(() => setOverlay(id, props), [id, props, setOverlay]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    showToast(null);
    return () => setOverlay(id, null);
  }, [id, setOverlay, showToast]);
  return null;
}

/** Returns the ref of an overlay's heading. It takes the screen reader's focus, which goes back on closing. */
export function useOverlayFocus(): (heading: View | null) => void {
  const { screenReader } = useServices();
  const [opener] = useState(getLastPressedControl);
  return useCallback(
    (heading) => {
      const element = heading ?? opener?.current;
      if (element) screenReader.focusElement(element);
    },
    [opener, screenReader],
  );
}
