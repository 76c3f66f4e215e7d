// The sheet over the map. It cannot be dismissed, and its handle is a button,
// so it can be resized without a drag.
import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { SheetBackground } from '../ui/SheetBackground.tsx';
import { SheetHandle } from '../ui/SheetHandle.tsx';
import { Touchable } from '../ui/Touchable.tsx';

const HANDLE_HIT_SLOP = { top: 8, bottom: 8 };

interface MapSheetProps {
  heights: number[];
  index: number;
  onIndexChange: (index: number) => void;
  /** Receives the distance from the container's top to the sheet. */
  position: SharedValue<number>;
  hasFooter: boolean;
  /** The scroll position resets when it changes. */
  contentKey?: string;
  children: ReactNode;
}

function ResizeHandle() {
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <Touchable
      aria-label="Resize panel"
      hitSlop={HANDLE_HIT_SLOP}
      onPress={() => snapToIndex(Math.round(animatedIndex.get()) === 1 ? 2 : 1)}
    >
      <SheetHandle />
    </Touchable>
  );
}

export function MapSheet({
  heights,
  index,
  onIndexChange,
  position,
  hasFooter,
  contentKey,
  children,
}: MapSheetProps) {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const [initialIndex] = useState(index);
  useEffect(() => sheetRef.current?.snapToIndex(index), [index]);

  function handleChange(newIndex: number) {
    // The library reports -1 when `heights` change while it starts to move.
    if (newIndex === -1) sheetRef.current?.snapToIndex(index);
    else onIndexChange(newIndex);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableOverDrag={false}
      enableBlurKeyboardOnGesture
      snapPoints={heights}
      index={initialIndex}
      onChange={handleChange}
      animatedPosition={position}
      backgroundComponent={SheetBackground}
      handleComponent={ResizeHandle}
    >
      <BottomSheetScrollView
        key={contentKey}
        // A hardware keyboard can then scroll content with no enabled control.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.content,
          !hasFooter && styles.contentWithoutFooter,
        ]}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({ space }, insets) => ({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
  contentWithoutFooter: { paddingBottom: insets.bottom + space.lg },
}));
