import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { PrefectureField } from '@/features/prefectures';
import type { FacilityKind } from '@/lib/facilityKind';
import { MAX_CITY_LENGTH } from '@/lib/placeSearch/contract';
import {
  AppText,
  ChipRow,
  EmptyState,
  KindChips,
  PermissionNotice,
  TabScreen,
  TextField,
  TextTabs,
} from '@/shared/components';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { spacing } from '@/shared/theme';

import { OfflineState, SearchResults } from '../components/SearchResults';
import { useLocationPermission } from '../hooks/useLocationPermission';
import type { SearchMode } from '../types';

const MODES: SearchMode[] = ['near', 'region'];
const CITY_DEBOUNCE_MS = 400;

interface SearchScreenProps {
  /** When set, the screen opens in Region mode on this prefecture. */
  initialPrefectureCode: number | null;
}

export function SearchScreen({ initialPrefectureCode }: SearchScreenProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { permission, requestPermission } = useLocationPermission();
  const [preferredMode, setPreferredMode] = useState<SearchMode>(
    initialPrefectureCode === null ? 'near' : 'region',
  );
  const [kind, setKind] = useState<FacilityKind>();
  const [prefectureCode, setPrefectureCode] = useState(initialPrefectureCode);
  const [cityText, setCityText] = useState('');
  const [city] = useDebounce(cityText, CITY_DEBOUNCE_MS);
  const isCityTooLong = [...city].length > MAX_CITY_LENGTH;
  const mode = permission === 'granted' ? preferredMode : 'region';

  function selectMode(newMode: SearchMode): void {
    setPreferredMode(newMode);
    if (newMode === 'near' && permission !== 'granted') requestPermission();
  }

  function renderResults(): ReactElement | null {
    if (mode === 'near') return <SearchResults criteria={{ mode, kind }} />;
    if (isCityTooLong) return null;
    if (prefectureCode !== null)
      return <SearchResults criteria={{ mode, kind, prefectureCode, city }} />;
    if (isOffline) return <OfflineState />;
    return (
      <EmptyState
        drawing="map"
        title={t('search.start.title')}
        message={t('search.start.message')}
      />
    );
  }

  if (permission === null) return <TabScreen title={t('tabs.search')} />;
  return (
    <TabScreen title={t('tabs.search')}>
      <TextTabs
        options={MODES.map((value) => ({ value, label: t(`search.modes.${value}`) }))}
        value={mode}
        onChange={selectMode}
      />
      {permission === 'denied' && preferredMode === 'near' && (
        <PermissionNotice message={t('search.locationDenied')} style={styles.block} />
      )}
      {mode === 'region' && (
        <View style={[styles.block, styles.regionFields]}>
          <View style={styles.fill}>
            <PrefectureField
              value={prefectureCode}
              onChange={(code) => {
                setPrefectureCode(code);
                setPreferredMode('region');
              }}
            />
          </View>
          <View style={styles.fill}>
            <TextField
              label={t('search.city')}
              placeholder={t('search.optional')}
              returnKeyType="search"
              value={cityText}
              onChangeText={setCityText}
              errorMessage={
                isCityTooLong ? t('validation.tooLong', { max: MAX_CITY_LENGTH }) : undefined
              }
            />
          </View>
        </View>
      )}
      <ChipRow>
        <KindChips value={kind} onChange={setKind} />
      </ChipRow>
      <View style={styles.fill}>{renderResults()}</View>
      <AppText color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.credit}>
        {t('search.credit')}
      </AppText>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  block: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
  regionFields: { flexDirection: 'row', gap: spacing.sm },
  credit: { paddingVertical: spacing.xs, fontSize: 11, lineHeight: 16, textAlign: 'center' },
});
