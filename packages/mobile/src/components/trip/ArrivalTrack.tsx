// The bent track of the arrival panel, with a dot and a name for each waypoint.
import {
  computeTrackCarPose,
  computeTrackDistance,
  computeTrackShape,
  TRACK_CAR_SIZE,
  TRACK_DOT_RADIUS,
  TRACK_LABEL_LEFT,
  TRACK_LABEL_TOP,
  TRACK_STROKE_WIDTH,
  type TrackLayout,
} from '@evenfare/shared/tracking/arrivalTrack';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { useReduceMotion } from '../../theme/useReduceMotion.ts';
import { TopDownCar } from '../art/TopDownCar.tsx';
import { AppText } from '../ui/AppText.tsx';

interface TrackDrawingProps {
  layout: TrackLayout;
  progress: number;
}

function TrackDrawing({ layout, progress }: TrackDrawingProps) {
  const styles = useStyles();
  const { colors, motion } = useAppTheme();
  const reduceMotion = useReduceMotion();
  const { height, length, path, dots } = computeTrackShape(layout);
  const car = computeTrackCarPose(layout, progress);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width={layout.width}
        height={height}
        fill="none"
        strokeWidth={TRACK_STROKE_WIDTH}
      >
        <Path d={path} stroke={colors.rule} />
        <Path
          d={path}
          stroke={colors.accent}
          strokeDasharray={[computeTrackDistance(layout, progress), length]}
        />
        {dots.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={TRACK_DOT_RADIUS}
            fill={index <= progress ? colors.accent : colors.canvas}
            stroke={index <= progress ? colors.accent : colors.outline}
          />
        ))}
      </Svg>
      <Animated.View
        style={[
          styles.car,
          {
            transform: [
              { translateX: car.x },
              { translateY: car.y },
              { rotate: `${car.heading}deg` },
            ],
            transitionProperty: 'transform',
            transitionDuration: reduceMotion ? 0 : motion.progressMs,
          },
        ]}
      >
        <TopDownCar size={TRACK_CAR_SIZE} />
      </Animated.View>
    </View>
  );
}

interface ArrivalTrackProps {
  labels: string[];
  /** The result of `computeTripProgress`. */
  progress: number;
}

export function ArrivalTrack({ labels, progress }: ArrivalTrackProps) {
  const styles = useStyles();
  const [layout, setLayout] = useState<TrackLayout | null>(null);

  // The labels determine the row height, so the track follows the text size.
  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width === 0) return;
    setLayout({
      width,
      rowHeight: (height - TRACK_LABEL_TOP) / labels.length,
      waypointCount: labels.length,
    });
  }

  return (
    <View style={styles.track} onLayout={handleLayout}>
      {labels.map((label, index) => (
        <AppText
          key={index}
          variant="detail"
          color={index < progress ? 'muted' : 'ink'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      ))}
      {layout && <TrackDrawing layout={layout} progress={progress} />}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  track: { paddingTop: TRACK_LABEL_TOP },
  label: {
    marginLeft: TRACK_LABEL_LEFT,
    marginRight: space.md,
    marginVertical: 5,
  },
  car: {
    position: 'absolute',
    top: -TRACK_CAR_SIZE / 2,
    left: -TRACK_CAR_SIZE / 2,
  },
}));
