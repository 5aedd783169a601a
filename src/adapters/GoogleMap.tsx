import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { type MapPressEvent, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { BaseMapProps } from '@/lib/dependencies';
import type { GeoBounds } from '@/lib/geo';

import { toBounds, toCoordinate, toRegion } from './geoConversions';
import { GoogleMapMarker } from './GoogleMapMarker';

/** Crashes on Android when the build has no map key. */
export function GoogleMap({
  cameraBounds,
  markers,
  isInteractive,
  onPressCoordinate,
  onPressMarker,
  onVisibleBoundsChange,
  onTilesLoaded,
}: BaseMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const isAnimated = !useReducedMotion() && isInteractive;

  // Android reads userInterfaceStyle at creation only, so the colour scheme is part of the key.
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [remountCount, setRemountCount] = useState(0);
  const mapKey = `${colorScheme}-${remountCount}`;
  const [readyMapKey, setReadyMapKey] = useState<string | null>(null);
  const hasBeenReady = readyMapKey !== null;

  // A remounted map opens where the camera last rested, unless cameraBounds changed since then.
  const [lastCamera, setLastCamera] = useState<{ cameraBounds: GeoBounds; region: Region }>();
  const initialRegion =
    lastCamera?.cameraBounds === cameraBounds ? lastCamera.region : toRegion(cameraBounds);

  // iOS ignores the region prop while the camera moves, as it does after every marker press.
  useEffect(() => {
    if (!hasBeenReady) return;
    const corners = [
      { latitude: cameraBounds.south, longitude: cameraBounds.west },
      { latitude: cameraBounds.north, longitude: cameraBounds.east },
    ];
    mapRef.current?.fitToCoordinates(corners, { animated: isAnimated });
  }, [hasBeenReady, isAnimated, cameraBounds]);

  // Android emits onMapReady again when the user returns to the screen. It then restores markers
  // from a list that has lost some and still holds removed ones, so the map is replaced instead.
  // react-native-maps 1.28.2 keeps that list correctly.
  function handleMapReady(): void {
    if (readyMapKey === mapKey) setRemountCount(remountCount + 1);
    else setReadyMapKey(mapKey);
  }

  function handleCameraIdle(region: Region): void {
    setLastCamera({ cameraBounds, region });
    onVisibleBoundsChange?.(toBounds(region));
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action === 'marker-press') return;
    onPressCoordinate?.(toCoordinate(nativeEvent.coordinate));
  }

  // liteMode is not passed even as false: Android ignores userInterfaceStyle when it is present.
  return (
    <View aria-hidden={!isInteractive} style={[styles.fill, !isInteractive && styles.static]}>
      <MapView
        key={mapKey}
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        initialRegion={initialRegion}
        userInterfaceStyle={colorScheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onMapLoaded={() => onTilesLoaded?.()}
        onRegionChangeComplete={handleCameraIdle}
        onPress={handlePress}
        onPoiClick={({ nativeEvent }) => onPressCoordinate?.(toCoordinate(nativeEvent.coordinate))}
        style={styles.fill}
      >
        {/* Android can draw a marker twice when it is reordered among its siblings. */}
        {[...markers]
          .sort((first, second) => (first.id < second.id ? -1 : 1))
          .map((marker) => (
            <GoogleMapMarker key={marker.id} marker={marker} onPress={onPressMarker} />
          ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  static: { pointerEvents: 'none' },
});
