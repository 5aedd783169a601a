import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '@/shared/theme';

import type { BadgeDefinition } from '../types';
import { BadgeStamp } from './BadgeStamp';
import { useStampColor } from './stampColors';

const DROP_DISTANCE = 72;
const DROP_DURATION_MS = 300;
const SETTLE_DURATION_MS = 110;
const RING_DELAY_MS = 260;
const RING_DURATION_MS = 400;

interface AnimatedStampProps {
  badge: BadgeDefinition;
  size: number;
  delayMs: number;
  /** The caption, which appears when the drop ends. */
  children: ReactElement;
}

export function AnimatedStamp({
  badge,
  size,
  delayMs,
  children,
}: AnimatedStampProps): ReactElement {
  const stampColor = useStampColor(badge.id);
  // Each phase runs from 0 to 1, so with reduced motion the first frame is also the last.
  const initialProgress = useReducedMotion() ? 1 : 0;
  const dropProgress = useSharedValue(initialProgress);
  const settleProgress = useSharedValue(initialProgress);
  const ringProgress = useSharedValue(initialProgress);

  useEffect(() => {
    const drop = withTiming(1, { duration: DROP_DURATION_MS, easing: Easing.in(Easing.cubic) });
    const settle = withTiming(1, { duration: SETTLE_DURATION_MS });
    const ring = withTiming(1, { duration: RING_DURATION_MS, easing: Easing.out(Easing.quad) });
    dropProgress.set(withDelay(delayMs, drop));
    settleProgress.set(withDelay(delayMs + DROP_DURATION_MS, settle));
    ringProgress.set(withDelay(delayMs + RING_DELAY_MS, ring));
  }, [delayMs, dropProgress, settleProgress, ringProgress]);

  const stampStyle = useAnimatedStyle(() => {
    const drop = dropProgress.get();
    const restingScale = interpolate(settleProgress.get(), [0, 1], [0.95, 1]);
    return {
      opacity: interpolate(drop, [0, 0.1, 1], [0, 1, 1]),
      transform: [
        { translateY: interpolate(drop, [0, 1], [-DROP_DISTANCE, 0]) },
        { rotate: `${interpolate(drop, [0, 1], [-10, -3])}deg` },
        { scale: interpolate(drop, [0, 1], [1.15, restingScale]) },
      ],
    };
  });
  const ringStyle = useAnimatedStyle(() => ({
    opacity: interpolate(ringProgress.get(), [0, 0.2, 1], [0, 0.5, 0]),
    transform: [{ scale: interpolate(ringProgress.get(), [0, 1], [0.5, 1.7]) }],
  }));
  const captionStyle = useAnimatedStyle(() => ({ opacity: settleProgress.get() }));

  return (
    <View style={styles.container}>
      <View>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.ring, { borderColor: stampColor }, ringStyle]}
        />
        <Animated.View style={stampStyle}>
          <BadgeStamp badge={badge} size={size} />
        </Animated.View>
      </View>
      <Animated.View style={captionStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  ring: { borderWidth: 2, borderRadius: radii.pill },
});
