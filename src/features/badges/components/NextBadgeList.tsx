import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ListRow, SectionLabel } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { useBadgeText } from '../hooks/useBadgeText';
import { selectNextBadges } from '../services/badgeDefinitions';
import type { BadgeStatus } from '../types';

interface NextBadgeListProps {
  badges: readonly BadgeStatus[];
  onSelect: (badge: BadgeStatus) => void;
}

export function NextBadgeList({ badges, onSelect }: NextBadgeListProps): ReactElement {
  const { t } = useTranslation();
  const getBadgeText = useBadgeText();
  const nextBadges = selectNextBadges(badges);

  if (nextBadges.length === 0) {
    return (
      <AppText color="textSecondary" style={styles.allCollected}>
        {t('badges.allCollected')}
      </AppText>
    );
  }
  return (
    <View style={styles.list}>
      <SectionLabel title={t('badges.next')} />
      {nextBadges.map((badge) => (
        <ListRow
          key={badge.id}
          title={getBadgeText(badge).requirement}
          detail={t('badges.remaining', { count: badge.threshold - badge.progress })}
          onPress={() => onSelect(badge)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.md },
  allCollected: { marginTop: spacing.xxl, textAlign: 'center' },
});
