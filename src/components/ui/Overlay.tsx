import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from '@/theme';

/** A native modal draws above everything, so the app lock hides overlays through this context. */
export const OverlayVisibilityContext = createContext(true);

interface OverlayProps {
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrim behind sheets and dialogs. A tap on it, and Android's back button, call `onClose`. */
export function Overlay({ onClose, style, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const isVisible = useContext(OverlayVisibilityContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[{ flex: 1, backgroundColor: colors.scrim }, style]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
