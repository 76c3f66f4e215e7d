// A dismissible sheet sized to its content. The enclosing Modal handles Android
// Back and keeps screen readers inside the sheet.
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { useReduceMotion } from '../../theme/useReduceMotion.ts';
import { AppText } from './AppText.tsx';
import { IconButton } from './IconButton.tsx';
import { SheetBackground } from './SheetBackground.tsx';
import { SheetHandle } from './SheetHandle.tsx';
import { useMeasuredHeight } from './useMeasuredHeight.ts';

interface ModalSheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /**
   * Called when the modal appears, and again when the sheet has slid in,
   * because a screen reader cannot focus a view that is still off screen.
   */
  onOpened?: () => void;
  children: ReactNode;
}

export function ModalSheet({
  isOpen,
  title,
  onClose,
  onOpened,
  children,
}: ModalSheetProps) {
  const styles = useStyles();
  const reduceMotion = useReduceMotion();
  const insets = useSafeAreaInsets();
  const { minTargetSize } = useAppTheme();
  const { height: windowHeight } = useWindowDimensions();
  const [containerHeight, handleContainerLayout] = useMeasuredHeight();
  if (!isOpen) return null;

  // With `topInset` a full-height sheet would rest at position 0, and the
  // library ignores a move there unless it is animated.
  const maxHeight =
    (containerHeight || windowHeight) - insets.top - minTargetSize;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={onOpened}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <GestureHandlerRootView onAccessibilityEscape={onClose}>
          <View
            style={StyleSheet.absoluteFill}
            onLayout={handleContainerLayout}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animateOnMount={!reduceMotion}
            enablePanDownToClose
            maxDynamicContentSize={maxHeight}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onChange={index => {
              if (index === 0) onOpened?.();
            }}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={styles.content}>
                <AppText role="heading" variant="title" style={styles.title}>
                  {title}
                </AppText>
                {children}
                {/* Last in the focus order, so the sheet's main action is first. */}
                <View style={styles.close}>
                  <IconButton
                    icon={X}
                    label="Close"
                    color="muted"
                    onPress={onClose}
                  />
                </View>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(
  ({ colors, space, minTargetSize }, insets) => ({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    content: {
      gap: space.md,
      paddingHorizontal: space.gutter,
      paddingTop: space.sm,
      paddingBottom: insets.bottom + space.gutter,
    },
    title: { marginRight: minTargetSize, marginBottom: space.xs },
    close: { position: 'absolute', top: 0, right: space.sm },
  })
);
