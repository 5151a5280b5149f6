import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type ViewStyle } from 'react-native';
import { useKeyboardHeight } from '@/utils/keyboard';

/** Kept visible above the focused input, for its label. */
const TOP_CLEARANCE = 32;
/** Kept visible below the focused input, for its error, suggestions or submit button. */
const BOTTOM_CLEARANCE = 120;

interface KeyboardAwareScrollViewProps {
  contentStyle?: ViewStyle;
  children: ReactNode;
}

/** Scrolls its focused input into view after a parent `KeyboardAvoidingView` has shrunk it. */
export function KeyboardAwareScrollView({
  contentStyle,
  children,
}: KeyboardAwareScrollViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (keyboardHeight === 0 || viewportHeight === 0 || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + BOTTOM_CLEARANCE - viewportHeight;
        const y = Math.min(minOffset, top - TOP_CLEARANCE);
        if (y > scrollOffset.current) scrollView.current?.scrollTo({ y });
      },
    );
  }, [keyboardHeight, viewportHeight]);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View ref={content} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
