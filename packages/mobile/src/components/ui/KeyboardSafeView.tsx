// Fills its parent and shrinks by the part that the keyboard covers.
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

export function KeyboardSafeView({ style, ...viewProps }: ViewProps) {
  // The frame starts below the offline banner while that is shown.
  const frame = useSafeAreaFrame();
  // An edge-to-edge Android window is not resized, so both platforms need padding.
  return (
    <KeyboardAvoidingView
      {...viewProps}
      behavior="padding"
      keyboardVerticalOffset={frame.y}
      style={[styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
