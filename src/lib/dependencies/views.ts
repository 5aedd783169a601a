import type { Coordinate, GeoBounds } from '../geo';

export interface MapMarker {
  /** Must change whenever `color` or `count` does: native markers are drawn once. */
  id: string;
  coordinate: Coordinate;
  color: string;
  /** 1 is drawn as a pin; a greater value as a circle that shows it. */
  count: number;
  accessibilityLabel: string;
}

/** The map fills its parent. */
export interface BaseMapProps {
  /** Fitted on mount, and again whenever it is a new object. */
  cameraBounds: GeoBounds;
  markers: MapMarker[];
  /** False gives a static picture that ignores touches. Read at mount only. */
  isInteractive: boolean;
  onPressCoordinate?: (coordinate: Coordinate) => void;
  onPressMarker?: (markerId: string) => void;
  /** Called when the camera comes to rest. */
  onVisibleBoundsChange?: (bounds: GeoBounds) => void;
  /** There is no corresponding error event. */
  onTilesLoaded?: () => void;
}

/** Mounted to ask for one date; the parent unmounts it after either callback. */
export interface DatePickerProps {
  /** Gregorian YYYY-MM-DD, as are `maximumDate` and the argument of `onSelect`. */
  value: string;
  maximumDate: string;
  /** BCP 47 tag of the app's language. */
  language: string;
  confirmLabel: string;
  cancelLabel: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}
