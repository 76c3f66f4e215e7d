// Fills its parent and shrinks by the part that the keyboard covers.
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useAppTheme } from '../../theme/useAppTheme.ts';

export function KeyboardSafeView({ style, ...viewProps }: ViewProps) {
  // The frame starts below the offline banner while that is shown.
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { space } = useAppTheme();
  // The keyboard may cover the padding that content keeps for the home indicator.
  const coverablePadding = Math.max(0, insets.bottom - space.lg);
  // An edge-to-edge Android window is not resized, so both platforms need padding.
  return (
    <KeyboardAvoidingView
      {...viewProps}
      behavior="padding"
      keyboardVerticalOffset={frame.y - coverablePadding}
      style={[styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
