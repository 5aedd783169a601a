import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { spacing } from '@/shared/theme';

import type { BadgeDefinition } from '../types';
import { BadgeStamp } from './BadgeStamp';

/** Underdamped: the overshoot below 0 is the stamp pressing into the paper. */
const PRESS_SPRING = { duration: 450, dampingRatio: 0.6 };

interface AnimatedStampProps {
  badge: BadgeDefinition;
  size: number;
  delayMs: number;
  /** The caption, which fades in with the stamp. */
  children: ReactElement;
}

export function AnimatedStamp({
  badge,
  size,
  delayMs,
  children,
}: AnimatedStampProps): ReactElement {
  // The stamp's distance from the paper, towards the viewer: 1 is raised and 0 is printed.
  const elevation = useSharedValue(useReducedMotion() ? 0 : 1);

  useEffect(
    () => elevation.set(withDelay(delayMs, withSpring(0, PRESS_SPRING))),
    [delayMs, elevation],
  );

  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, 1 - elevation.get()) }));
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + elevation.get() }, { rotate: `${elevation.get() * 24 - 6}deg` }],
  }));

  return (
    <Animated.View style={[styles.container, fadeStyle]}>
      <Animated.View style={pressStyle}>
        <BadgeStamp badge={badge} size={size} />
      </Animated.View>
      <View>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
});
