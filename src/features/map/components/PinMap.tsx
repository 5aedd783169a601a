import List from 'lucide-react-native/icons/list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MAX_OUTLINE_ZOOM, OutlineMap, useTileMap } from '@/features/prefectures';
import { RecordListSheet } from '@/features/records';
import type { MapMarker } from '@/lib/dependencies';
import { type GeoBounds, getEnclosingBounds } from '@/lib/geo';
import { Button, Notice } from '@/shared/components';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { useColors } from '@/shared/theme';

import { MapButton } from './MapButton';
import { PinCallout } from './PinCallout';
import {
  canSeparatePins,
  createPinIndex,
  MAX_CLUSTER_ZOOM,
  type PinCluster,
} from '../services/createPinIndex';
import { countRecords, type RecordPin } from '../services/listPins';

const MIN_OPENING_SPAN_DEGREES = 0.3;
const MIN_CLUSTER_SPAN_DEGREES = 0.003;

export function PinMap({ pins }: { pins: RecordPin[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { width } = useSafeAreaFrame();
  const isOffline = useIsOffline();
  const { TileMap, hasTimedOut, handleTilesLoaded, retryTiles } = useTileMap();
  const MapView = TileMap ?? OutlineMap;

  const [cameraBounds, setCameraBounds] = useState(() =>
    getEnclosingBounds(pins, MIN_OPENING_SPAN_DEGREES),
  );
  const [visibleBounds, setVisibleBounds] = useState(cameraBounds);
  const [selectedBounds, setSelectedBounds] = useState<GeoBounds | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);

  const pinIndex = useMemo(() => createPinIndex(pins), [pins]);
  const clusters = pinIndex.listClusters(visibleBounds, width);

  function toMarker({ id, coordinate, recordCount, kind, name }: PinCluster): MapMarker {
    return {
      id,
      coordinate,
      color: colors[kind ?? 'textPrimary'],
      count: recordCount,
      accessibilityLabel: [name, t('common.visitCount', { count: recordCount })]
        .filter(Boolean)
        .join(', '),
    };
  }

  function handlePressMarker(markerId: string): void {
    const cluster = clusters.find(({ id }) => id === markerId);
    if (cluster === undefined) return;

    const clusterPins = cluster.listPins();
    if (canSeparatePins(clusterPins, TileMap ? MAX_CLUSTER_ZOOM : MAX_OUTLINE_ZOOM)) {
      setSelectedBounds(null);
      setCameraBounds(getEnclosingBounds(clusterPins, MIN_CLUSTER_SPAN_DEGREES));
    } else {
      setSelectedBounds(getEnclosingBounds(clusterPins, 0));
    }
  }

  return (
    <>
      {(TileMap === null || isOffline) && (
        <Notice
          message={isOffline ? t('map.offlineNotice') : t('map.unavailableNotice')}
          style={styles.notice}
        >
          {hasTimedOut && !isOffline && (
            <Button variant="text" label={t('common.retry')} onPress={retryTiles} />
          )}
        </Notice>
      )}
      <View style={styles.map}>
        <MapView
          cameraBounds={cameraBounds}
          markers={clusters.map(toMarker)}
          isInteractive
          onPressMarker={handlePressMarker}
          onVisibleBoundsChange={setVisibleBounds}
          onTilesLoaded={handleTilesLoaded}
        />
        <MapButton icon={List} label={t('map.showList')} onPress={() => setIsListOpen(true)} />
        {selectedBounds && (
          <PinCallout bounds={selectedBounds} pins={pins} onClose={() => setSelectedBounds(null)} />
        )}
      </View>
      {isListOpen && (
        <RecordListSheet
          title={t('map.allPins')}
          visitCount={countRecords(pins)}
          filter={{ hasPin: true }}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0 },
  map: { flex: 1 },
});
