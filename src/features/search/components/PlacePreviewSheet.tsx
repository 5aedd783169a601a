import { type Href, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findPrefectureCode, MiniMap } from '@/features/prefectures';
import type { Place } from '@/lib/placeSearch/contract';
import { Button, Sheet } from '@/shared/components';

import { PlaceFacts } from './PlaceRow';
import type { VisitedPlace } from '../services/findVisitedPlaces';

interface PlacePreviewSheetProps {
  place: Place;
  visited: VisitedPlace | undefined;
  onClose: () => void;
}

export function PlacePreviewSheet({
  place,
  visited,
  onClose,
}: PlacePreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { placeRef, name, address, kind, lat, lng } = place;

  function openRoute(href: Href): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <PlaceFacts place={place} visited={visited} />
      <MiniMap coordinate={{ lat, lng }} kind={kind} prefectureCode={findPrefectureCode(place)} />
      {visited && (
        <>
          <Button
            icon={Repeat}
            label={t('detail.visitAgain')}
            onPress={() =>
              openRoute({
                pathname: '/records/[id]/repeat',
                params: { id: visited.latestRecordId },
              })
            }
          />
          <Button
            variant="outlined"
            label={t('search.openRecord')}
            onPress={() =>
              openRoute({ pathname: '/records/[id]', params: { id: visited.latestRecordId } })
            }
          />
        </>
      )}
      <Button
        variant={visited ? 'text' : 'filled'}
        icon={Plus}
        label={t('search.createRecord')}
        onPress={() =>
          openRoute({
            pathname: '/records/new',
            params: { placeRef, name, address, kind, lat, lng },
          })
        }
      />
    </Sheet>
  );
}
