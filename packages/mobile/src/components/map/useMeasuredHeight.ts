import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's last visible height, and its `onLayout` handler. */
export function useMeasuredHeight() {
  const [height, setHeight] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers can report an empty frame.
    if (layout.width > 0) setHeight(layout.height);
  }

  return [height, handleLayout] as const;
}
