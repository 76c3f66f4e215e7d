// Slides and fades its content in from above when it mounts.
import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { useReduceMotion } from '../../theme/useReduceMotion.ts';

const SLIDE_DISTANCE = 64;

export function SlideInView({ children }: PropsWithChildren) {
  const { motion } = useAppTheme();
  const progress = useSharedValue(useReduceMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.bannerMs }));
  }, [progress, motion.bannerMs]);

  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
