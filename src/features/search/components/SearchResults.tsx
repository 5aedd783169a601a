import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NEAR_RADIUS_KM } from '@/lib/placeSearch/contract';
import { PlaceSearchError } from '@/lib/placeSearch/PlaceSearchError';
import { Button, EmptyState, LoadingState, Notice } from '@/shared/components';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { spacing } from '@/shared/theme';

import { usePlaces } from '../hooks/usePlaces';
import { PositionError } from '../services/findPosition';
import type { SearchCriteria } from '../types';
import { PlaceList } from './PlaceList';

export function SearchResults({ criteria }: { criteria: SearchCriteria }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: places, error, isFetching, refetch } = usePlaces(criteria);
  const retryButton = <Button variant="outlined" label={t('common.retry')} onPress={refetch} />;

  if (isOffline && !places?.length) return <OfflineState />;
  if (error && !isOffline) {
    if (isFetching) return <LoadingState />;
    const reason =
      error instanceof PlaceSearchError || error instanceof PositionError
        ? error.reason
        : 'refused';
    if (reason === 'offline') return <OfflineState>{retryButton}</OfflineState>;
    return (
      <EmptyState
        drawing="alert"
        title={t(`search.errors.${reason}.title`)}
        message={t(`search.errors.${reason}.message`)}
      >
        {retryButton}
      </EmptyState>
    );
  }
  if (places === undefined) return <LoadingState />;
  if (places.length === 0) {
    return (
      <EmptyState
        drawing="search"
        title={t('search.noResults.title')}
        message={t(`search.noResults.${criteria.mode}`, { radiusKm: NEAR_RADIUS_KM })}
      />
    );
  }

  return (
    <>
      {isOffline && <Notice message={t('search.offline.message')} style={styles.notice} />}
      <PlaceList places={places} mode={criteria.mode} />
    </>
  );
}

export function OfflineState({ children }: { children?: ReactElement }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing="mountain"
      title={t('search.offline.title')}
      message={t('search.offline.message')}
    >
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.page, marginTop: spacing.xs },
});
