import { useTranslation } from 'react-i18next';

import type { MapMarker } from '@/lib/dependencies';
import type { FacilityKind } from '@/lib/facilityKind';
import type { Coordinate } from '@/lib/geo';
import { useColors } from '@/shared/theme';

import { formatCoordinate } from '../services/coordinateInput';

/** Returns the markers of a map that shows one pin, or none when `coordinate` is null. */
export function usePinMarkers(coordinate: Coordinate | null, kind: FacilityKind): MapMarker[] {
  const { t } = useTranslation();
  const color = useColors()[kind];
  if (coordinate === null) return [];

  const accessibilityLabel = t('prefectures.pinAt', { coordinate: formatCoordinate(coordinate) });
  return [{ id: `pin ${color}`, coordinate, color, count: 1, accessibilityLabel }];
}
