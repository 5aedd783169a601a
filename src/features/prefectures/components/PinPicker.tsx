import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { FacilityKind } from '@/lib/facilityKind';
import { type Coordinate, type GeoBounds, getEnclosingBounds } from '@/lib/geo';
import { AppText, BottomBar, Button, FullScreenModal, TextField } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { OutlineMap } from './OutlineMap';
import { usePinMarkers } from '../hooks/usePinMarkers';
import { useTileMap } from '../hooks/useTileMap';
import { formatCoordinate, parseCoordinateInput } from '../services/coordinateInput';
import { findPrefectureCode } from '../services/findPrefectureCode';
import { getPrefectureBounds } from '../services/outlines';
import { getPrefectureName } from '../services/prefectureNames';

const TILE_SPAN_DEGREES = 0.01;
const OUTLINE_SPAN_DEGREES = 0.8;
/** In a wider view a fingertip covers many kilometres, so a tap also zooms in for a second tap. */
const MAX_PRECISE_SPAN_DEGREES = 3;

interface PinPickerProps {
  initialCoordinate: Coordinate | null;
  /** Framed when there is no `initialCoordinate`. */
  initialPrefectureCode: number | null;
  kind: FacilityKind;
  /** Called only for a pin that has moved. */
  onConfirm: (coordinate: Coordinate) => void;
  onCancel: () => void;
}

export function PinPicker({
  initialCoordinate,
  initialPrefectureCode,
  kind,
  onConfirm,
  onCancel,
}: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const { TileMap, handleTilesLoaded } = useTileMap();
  const MapView = TileMap ?? OutlineMap;

  function getBoundsAround(center: Coordinate): GeoBounds {
    return getEnclosingBounds([center], TileMap ? TILE_SPAN_DEGREES : OUTLINE_SPAN_DEGREES);
  }

  const initialText = initialCoordinate ? formatCoordinate(initialCoordinate) : '';
  const [text, setText] = useState(initialText);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [cameraBounds, setCameraBounds] = useState(() =>
    initialCoordinate
      ? getBoundsAround(initialCoordinate)
      : getPrefectureBounds(initialPrefectureCode),
  );
  const [visibleBounds, setVisibleBounds] = useState(cameraBounds);
  const coordinate = parseCoordinateInput(text);
  const markers = usePinMarkers(coordinate, kind);

  function handleChangeText(newText: string): void {
    setText(newText);
    const typedCoordinate = parseCoordinateInput(newText);
    if (typedCoordinate) setCameraBounds(getBoundsAround(typedCoordinate));
  }

  function handlePressCoordinate(pressedCoordinate: Coordinate): void {
    Keyboard.dismiss();
    setText(formatCoordinate(pressedCoordinate));
    if (visibleBounds.north - visibleBounds.south > MAX_PRECISE_SPAN_DEGREES) {
      setCameraBounds(getEnclosingBounds([pressedCoordinate], OUTLINE_SPAN_DEGREES));
    }
  }

  function confirmPin(): void {
    if (coordinate === null) setIsErrorVisible(true);
    else if (text === initialText) onCancel();
    else onConfirm(coordinate);
  }

  function describePin(): string {
    if (coordinate === null) return t('prefectures.picker.hint');
    const prefectureCode = findPrefectureCode(coordinate);
    return prefectureCode === null
      ? t('prefectures.picker.outsideJapan')
      : getPrefectureName(prefectureCode, t);
  }

  return (
    <FullScreenModal
      title={t('prefectures.picker.title')}
      closeLabel={t('common.cancel')}
      onClose={onCancel}
    >
      <View style={styles.field}>
        <TextField
          label={t('prefectures.picker.coordinates')}
          placeholder={t('prefectures.picker.example')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          value={text}
          onChangeText={handleChangeText}
          errorMessage={
            isErrorVisible && coordinate === null ? t('prefectures.picker.invalid') : undefined
          }
        />
      </View>
      <View style={styles.map}>
        <MapView
          cameraBounds={cameraBounds}
          markers={markers}
          isInteractive
          onPressCoordinate={handlePressCoordinate}
          onVisibleBoundsChange={setVisibleBounds}
          onTilesLoaded={handleTilesLoaded}
        />
      </View>
      <BottomBar>
        <AppText accessibilityLiveRegion="polite" color="textSecondary" style={styles.description}>
          {describePin()}
        </AppText>
        <Button label={t('prefectures.picker.confirm')} onPress={confirmPin} />
      </BottomBar>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
  map: { flex: 1 },
  description: { textAlign: 'center' },
});
