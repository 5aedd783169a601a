import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useJournalQuery } from '@/lib/journalQueries';
import { MAX_RESULT_COUNT, type Place } from '@/lib/placeSearch/contract';
import { AppText } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { findVisitedPlaces } from '../services/findVisitedPlaces';
import type { SearchMode } from '../types';
import { PlacePreviewSheet } from './PlacePreviewSheet';
import { PlaceRow } from './PlaceRow';

interface PlaceListProps {
  places: Place[];
  mode: SearchMode;
}

export function PlaceList({ places, mode }: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  const [selectedPlace, setSelectedPlace] = useState<Place | null>(null);
  const placeRefs = places.map((place) => place.placeRef);
  const visitedQuery = useJournalQuery(['visitedPlaces', placeRefs], (executor) =>
    findVisitedPlaces(executor, placeRefs),
  );
  const visitedByPlaceRef = new Map(
    visitedQuery.data?.map((visited) => [visited.placeRef, visited]),
  );

  function openPreview(place: Place): void {
    Keyboard.dismiss();
    setSelectedPlace(place);
  }

  return (
    <>
      <FlashList
        data={places}
        keyExtractor={(place) => place.placeRef}
        renderItem={({ item: place }) => (
          <PlaceRow
            place={place}
            visited={visitedByPlaceRef.get(place.placeRef)}
            onPress={() => openPreview(place)}
          />
        )}
        ListHeaderComponent={
          places.length < MAX_RESULT_COUNT ? null : (
            <AppText variant="caption" color="textSecondary" style={styles.limit}>
              {t(`search.limit.${mode}`, { max: MAX_RESULT_COUNT })}
            </AppText>
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {selectedPlace && (
        <PlacePreviewSheet
          place={selectedPlace}
          visited={visitedByPlaceRef.get(selectedPlace.placeRef)}
          onClose={() => setSelectedPlace(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
  limit: { paddingTop: spacing.sm },
});
