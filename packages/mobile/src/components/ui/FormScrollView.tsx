// A ScrollView that reveals its focused input when the keyboard opens. iOS does
// not do that for a multiline input, and neither system reveals the error below.
import { useCallback, useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type ViewProps,
} from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';

// Room for a field's label above its input, and for its error below.
const FIELD_MARGIN = 36;

interface FormScrollViewProps extends ViewProps {
  /** Draws a rule above the footer while the content overflows. */
  hasFooter: boolean;
}

/** `contentProps` apply to the view that holds the content. */
export function FormScrollView({
  hasFooter,
  ...contentProps
}: FormScrollViewProps) {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewportHeight = useRef(0);
  const contentHeight = useRef(0);
  const [isOverflowing, setIsOverflowing] = useState(false);

  function updateOverflow() {
    setIsOverflowing(contentHeight.current > viewportHeight.current);
  }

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
      style={[styles.frame, hasFooter && isOverflowing && styles.ruled]}
      contentContainerStyle={styles.container}
      onContentSizeChange={(_width, height) => {
        contentHeight.current = height;
        updateOverflow();
      }}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
        updateOverflow();
        revealFocusedInput();
      }}
    >
      <View ref={content} collapsable={false} {...contentProps} />
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.canvas,
  },
  ruled: { borderBottomColor: colors.rule },
  container: { flexGrow: 1 },
}));
