import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';

import type { MapMarker } from '@/lib/dependencies';
import { AppText } from '@/shared/components';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/shared/theme';

import { toLatLng } from './geoConversions';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_DURATION_MS = 500;

interface GoogleMapMarkerProps {
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

export function GoogleMapMarker({ marker, onPress }: GoogleMapMarkerProps): ReactElement {
  const markerProps: MapMarkerProps = {
    coordinate: toLatLng(marker.coordinate),
    accessibilityLabel: marker.accessibilityLabel,
    onPress: () => onPress?.(marker.id),
  };
  if (marker.count === 1) {
    return <Marker {...markerProps} pinColor={marker.color} tracksViewChanges={false} />;
  }
  return <ClusterMarker {...markerProps} color={marker.color} count={marker.count} />;
}

type ClusterMarkerProps = MapMarkerProps & Pick<MapMarker, 'color' | 'count'>;

function ClusterMarker({ color, count, ...markerProps }: ClusterMarkerProps): ReactElement {
  const styles = useStyles();

  // The map draws a snapshot of the circle. Without tracking, it can be taken before the text is
  // laid out; with tracking, iOS takes one on every frame.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setTracksViewChanges(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Marker {...markerProps} anchor={CENTER_ANCHOR} tracksViewChanges={tracksViewChanges}>
      <View collapsable={false} style={[styles.circle, { backgroundColor: color }]}>
        <AppText variant="bodyStrong" color="surface" allowFontScaling={false}>
          {count}
        </AppText>
      </View>
    </Marker>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
