import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type HostInstance, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/theme';

/** The scrolling content of a sheet or dialog. When the keyboard shortens it, the focused field stays in view. */
export function OverlayScrollView({
  contentStyle,
  children,
}: {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<HostInstance>(null);

  function scrollToFocusedField(visibleHeight: number): void {
    if (!content.current) return;
    focusedField.current?.measureLayout(content.current, (_x, y, _width, height) => {
      // The margin leaves room for the field's error. A field taller than the view shows its top.
      const offset = Math.min(y, y + height + spacing.xxl - visibleHeight);
      scrollView.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => scrollToFocusedField(nativeEvent.layout.height)}
    >
      <View
        ref={content}
        collapsable={false}
        style={contentStyle}
        onFocus={({ target }) => (focusedField.current = target)}
        onBlur={() => (focusedField.current = null)}
      >
        {children}
      </View>
    </ScrollView>
  );
}
