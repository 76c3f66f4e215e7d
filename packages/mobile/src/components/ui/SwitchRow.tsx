// A row with a switch. The whole row is the touch target.
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { RowLayout, type RowContent } from './RowLayout.tsx';
import { Touchable } from './Touchable.tsx';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <Touchable
      accessibilityRole="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <RowLayout {...content}>
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      </RowLayout>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.onFill,
  },
}));
