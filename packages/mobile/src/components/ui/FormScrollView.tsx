// A ScrollView that reveals its focused input when the keyboard opens. iOS does
// not do that for a multiline input, and neither system reveals the error below.
import { useCallback, useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type ViewProps,
} from 'react-native';

// Room for a field's label above its input, and for its error below.
const FIELD_MARGIN = 36;

/** `contentProps` apply to the view that holds the content. */
export function FormScrollView(contentProps: ViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewportHeight = useRef(0);

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const topAlignedOffset = top - FIELD_MARGIN;
        const bottomAlignedOffset =
          top + height + FIELD_MARGIN - viewportHeight.current;
        scrollView.current?.scrollTo({
          y: Math.max(0, Math.min(topAlignedOffset, bottomAlignedOffset)),
        });
      }
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
        revealFocusedInput();
      }}
    >
      <View ref={content} collapsable={false} {...contentProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
