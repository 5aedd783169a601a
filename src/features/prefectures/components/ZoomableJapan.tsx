import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/shared/components';
import { createThemedStyles } from '@/shared/theme';

import {
  clampViewport,
  fitViewport,
  getLayerTransform,
  toMapPoint,
  zoomViewport,
} from '../services/viewport';
import type { Point, PrefectureVisitCounts, Rect, Viewport } from '../types';
import { JapanSvg } from './JapanSvg';
import { ZoomButtons } from './ZoomButtons';

interface ZoomableJapanProps {
  size: Size;
  /** Fitted at the minimum zoom; panning stays inside it. */
  overviewRect: Rect;
  initialRect: Rect;
  visitCounts?: PrefectureVisitCounts;
  hasInset?: boolean;
  renderOverlay?: (viewport: Viewport) => ReactNode;
  onPressPoint?: (mapPoint: Point, viewport: Viewport) => void;
  onViewportChange?: (viewport: Viewport) => void;
}

/**
 * A native SVG view is a bitmap, so a scaled one blurs. Gestures therefore transform the layers on
 * the UI thread, and the detail layer is redrawn for the new viewport when a gesture ends. The
 * overview layer beneath it fills whatever a gesture uncovers until then.
 */
export function ZoomableJapan({
  size,
  overviewRect,
  initialRect,
  visitCounts,
  hasInset,
  renderOverlay,
  onPressPoint,
  onViewportChange,
}: ZoomableJapanProps): ReactElement {
  const styles = useStyles();
  const svgProps = { size, visitCounts, hasInset };
  const overview = fitViewport(overviewRect, size);
  const [drawnViewport, setDrawnViewport] = useState(() =>
    clampViewport(fitViewport(initialRect, size), overview, size),
  );
  const liveViewport = useSharedValue(drawnViewport);
  const liveStyle = useAnimatedStyle(() => ({
    transform: getLayerTransform(overview, liveViewport.get()),
  }));

  const reportViewport = useEffectEvent((viewport: Viewport) => onViewportChange?.(viewport));
  useEffect(() => reportViewport(drawnViewport), [drawnViewport]);

  const applyZoom = (factor: number, focalPoint: Point): Viewport => {
    'worklet';
    const zoomed = zoomViewport(liveViewport.get(), factor, focalPoint, size, overview.scale);
    const viewport = clampViewport(zoomed, overview, size);
    liveViewport.set(viewport);
    return viewport;
  };

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = liveViewport.get();
      liveViewport.set(
        clampViewport({ x: x - changeX / scale, y: y - changeY / scale, scale }, overview, size),
      );
    })
    .onEnd(() => scheduleOnRN(setDrawnViewport, liveViewport.get()));
  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => applyZoom(scaleChange, { x: focalX, y: focalY }))
    .onEnd(() => scheduleOnRN(setDrawnViewport, liveViewport.get()));
  // An enabled tap gesture would cancel presses on the overlay's markers.
  const tapGesture = Gesture.Tap()
    .withTestId('map-tap')
    .enabled(onPressPoint !== undefined)
    .maxDistance(10)
    .runOnJS(true)
    .onStart((screenPoint) =>
      onPressPoint?.(toMapPoint(screenPoint, drawnViewport, size), drawnViewport),
    );

  return (
    <View style={size}>
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(panGesture, pinchGesture), tapGesture)}
      >
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[StyleSheet.absoluteFill, liveStyle]}>
            <View style={styles.drawing}>
              <JapanSvg {...svgProps} viewport={overview} hasBorders={false} />
            </View>
            <View
              style={[
                StyleSheet.absoluteFill,
                { transform: getLayerTransform(drawnViewport, overview) },
              ]}
            >
              <View style={styles.drawing}>
                <JapanSvg {...svgProps} viewport={drawnViewport} />
              </View>
              {renderOverlay?.(drawnViewport)}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomButtons
        onZoom={(factor) =>
          setDrawnViewport(applyZoom(factor, { x: size.width / 2, y: size.height / 2 }))
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  drawing: { position: 'absolute', pointerEvents: 'none', backgroundColor: colors.sea },
}));
