import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '@/lib/placeSearch/contract';
import { AppText, KindLabel, Touchable } from '@/shared/components';
import { useLanguage } from '@/shared/i18n';
import { createThemedStyles, spacing, useColors } from '@/shared/theme';

import type { VisitedPlace } from '../services/findVisitedPlaces';
import { formatDistance } from '../services/formatDistance';

interface PlaceFactsProps {
  place: Place;
  visited: VisitedPlace | undefined;
}

export function PlaceRow({
  place,
  visited,
  onPress,
}: PlaceFactsProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable testID="place-row" onPress={onPress} style={useStyles().row}>
      <AppText variant="heading">{place.name}</AppText>
      <PlaceFacts place={place} visited={visited} />
    </Touchable>
  );
}

export function PlaceFacts({ place, visited }: PlaceFactsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View>
      {place.englishName !== undefined && language !== 'ja' && (
        <AppText variant="caption">{place.englishName}</AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {place.address}
      </AppText>
      <View style={styles.facts}>
        <KindLabel kind={place.kind} />
        {visited && (
          <View style={styles.visited}>
            <CircleCheck size={15} color={colors.textPrimary} />
            <AppText variant="label">{t('search.visited', { count: visited.visitCount })}</AppText>
          </View>
        )}
        {place.distanceM !== undefined && (
          <AppText variant="label" style={styles.distance}>
            {formatDistance(place.distanceM, language)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  visited: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  distance: { marginLeft: 'auto' },
}));
