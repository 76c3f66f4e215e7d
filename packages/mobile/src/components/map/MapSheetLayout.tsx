// A full-screen map under one sheet, with floating controls and a pinned footer.
// The map is padded by whatever covers it, so its subject stays in view.
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useBannerOffset } from '../../context/BannerOffsetContext.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import type { MapPadding } from '../../ports/mapView.ts';
import { KeyboardSafeView } from '../ui/KeyboardSafeView.tsx';
import { useMeasuredHeight } from '../ui/useMeasuredHeight.ts';
import { MapCredit } from './MapCredit.tsx';
import { MapSheet } from './MapSheet.tsx';
import { computeSheetHeights, type SheetDetents } from './sheetDetents.ts';

/** Everything that covers the map. */
export interface MapOverlay {
  /** Pass a constant: a new object moves the sheet to its `initialIndex`. */
  detents: SheetDetents;
  /** A row below the status bar. The sheet never covers it. */
  topControls?: ReactNode;
  /** A column above the sheet, at the right. */
  mapControls?: ReactNode;
  footer?: ReactNode;
  /** The sheet's scroll position resets when it changes. */
  contentKey?: string;
  children: ReactNode;
}

interface MapSheetLayoutProps extends MapOverlay {
  renderMap: (padding: MapPadding) => ReactNode;
}

export function MapSheetLayout({
  renderMap,
  detents,
  topControls,
  mapControls,
  footer,
  contentKey,
  children,
}: MapSheetLayoutProps) {
  const styles = useStyles();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [measuredHeight, handleContainerLayout, isHidden] = useMeasuredHeight();
  const [topHeight, handleTopLayout] = useMeasuredHeight();
  const [footerHeight, handleFooterLayout] = useMeasuredHeight();
  const containerHeight = measuredHeight || windowHeight;
  useBannerOffset(topHeight);

  const [detent, setDetent] = useState<{
    detents: SheetDetents;
    index: number;
  }>({ detents, index: detents.initialIndex });
  // In the empty frame of a covered screen the sheet falls to its lowest detent,
  // so it is unmounted there, and returns at its initial one.
  const hasMovedWhileHidden = isHidden && detent.index !== detents.initialIndex;
  if (detent.detents !== detents || hasMovedWhileHidden) {
    setDetent({ detents, index: detents.initialIndex });
  }

  const heights = useMemo(
    () =>
      computeSheetHeights(detents, {
        containerHeight,
        fontScale,
        maxHeight: containerHeight - topHeight,
      }),
    [detents, containerHeight, topHeight, fontScale]
  );
  // Raising the sheet past its initial detent covers the map without moving it.
  const coveredHeight =
    heights[Math.min(detent.index, detents.initialIndex, 1)] ?? 0;

  const sheetPosition = useSharedValue(0);
  const mapControlsStyle = useAnimatedStyle(() => {
    const sheetHeight = containerHeight - sheetPosition.get();
    return {
      transform: [{ translateY: -Math.min(sheetHeight, heights[1] ?? 0) }],
    };
  });

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        {renderMap({
          top: topHeight,
          right: 0,
          bottom: coveredHeight + footerHeight,
          left: 0,
        })}
      </View>
      <KeyboardSafeView style={styles.overlay}>
        <View style={styles.overlay} onLayout={handleContainerLayout}>
          <View style={styles.topControls} onLayout={handleTopLayout}>
            {topControls}
          </View>
          <Animated.View style={[styles.mapControls, mapControlsStyle]}>
            {mapControls}
            <MapCredit />
          </Animated.View>
          {!isHidden && (
            <MapSheet
              heights={heights}
              index={detent.index}
              onIndexChange={index => setDetent({ detents, index })}
              position={sheetPosition}
              hasFooter={Boolean(footer)}
              contentKey={contentKey}
            >
              {children}
            </MapSheet>
          )}
        </View>
        <View
          style={Boolean(footer) && styles.footer}
          onLayout={handleFooterLayout}
        >
          {footer}
        </View>
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, space }, insets) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  topControls: {
    zIndex: 1,
    maxHeight: '62%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: insets.top + space.sm,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
  mapControls: {
    position: 'absolute',
    right: space.lg,
    bottom: space.sm,
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  footer: {
    maxHeight: '50%',
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: Math.max(insets.bottom, space.md),
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.rule,
    backgroundColor: colors.canvas,
  },
}));
