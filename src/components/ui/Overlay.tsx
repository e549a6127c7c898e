import { createContext, useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { useToast } from './Toast';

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
