import { useIsFocused, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEnclosingBounds } from '@/lib/geo';
import { useJournalQuery } from '@/lib/journalQueries';
import { Button, EmptyState, QueryContent } from '@/shared/components';

import { PinMap } from './PinMap';
import { listPins } from '../services/listPins';

export function PinsView(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  // Reading and clustering every pin waits until the map is visible again, and so never slows a save.
  const pinsQuery = useJournalQuery(['pins'], listPins, { subscribed: useIsFocused() });

  return (
    <QueryContent query={pinsQuery}>
      {(pins) =>
        pins.length > 0 ? (
          // The key fits the camera again when the journal's extent changes.
          <PinMap key={JSON.stringify(getEnclosingBounds(pins, 0))} pins={pins} />
        ) : (
          <EmptyState drawing="map" title={t('map.noPins.title')} message={t('map.noPins.message')}>
            <Button
              variant="outlined"
              label={t('records.add')}
              onPress={() => router.navigate('/records/new')}
            />
          </EmptyState>
        )
      }
    </QueryContent>
  );
}
