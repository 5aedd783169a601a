import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapMarker } from '@/lib/dependencies';
import { AppText, Touchable } from '@/shared/components';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/shared/theme';

import type { Point } from '../types';

const MARKER_WIDTH = 56;

interface OutlineMarkerProps {
  marker: MapMarker;
  screenPoint: Point;
  onPress?: (markerId: string) => void;
}

export function OutlineMarker({ marker, screenPoint, onPress }: OutlineMarkerProps): ReactElement {
  const styles = useStyles();
  const style = [
    styles.touchArea,
    { left: screenPoint.x - MARKER_WIDTH / 2, top: screenPoint.y - MIN_TOUCH_SIZE / 2 },
  ];
  const dot = (
    <View
      style={[styles.dot, marker.count > 1 && styles.cluster, { backgroundColor: marker.color }]}
    >
      {marker.count > 1 && (
        <AppText variant="label" color="surface" maxFontSizeMultiplier={1.2} numberOfLines={1}>
          {marker.count}
        </AppText>
      )}
    </View>
  );

  if (onPress === undefined) return <View style={style}>{dot}</View>;
  return (
    <Touchable
      aria-label={marker.accessibilityLabel}
      onPress={() => onPress(marker.id)}
      style={style}
    >
      {dot}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    minWidth: 18,
    minHeight: 18,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.surface,
  },
  cluster: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
}));
