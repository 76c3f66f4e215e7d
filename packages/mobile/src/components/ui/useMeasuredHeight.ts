import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's last visible height, its `onLayout`, and whether it is hidden. */
export function useMeasuredHeight() {
  const [height, setHeight] = useState(0);
  const [isHidden, setIsHidden] = useState(false);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers can report an empty frame.
    setIsHidden(layout.width === 0);
    if (layout.width > 0) setHeight(layout.height);
  }

  return [height, handleLayout, isHidden] as const;
}
