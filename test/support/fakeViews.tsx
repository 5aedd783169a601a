import { Pressable, View } from 'react-native';

/** Fire `tilesLoaded`, `pressCoordinate` or `visibleBoundsChange` on test ID "base-map". */
export function FakeBaseMap({ markers, onPressMarker, ...props }) {
  return (
    <View testID="base-map" {...props}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          testID="map-marker"
          aria-label={marker.accessibilityLabel}
          onPress={() => onPressMarker?.(marker.id)}
          style={{ backgroundColor: marker.color }}
        />
      ))}
    </View>
  );
}

/** Fire `select` or `dismiss` on test ID "date-picker". */
export function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}
