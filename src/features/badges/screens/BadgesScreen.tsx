import { Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Metric, QueryContent, ScrollScreen } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { BadgeGrid } from '../components/BadgeGrid';
import { BadgeSheet } from '../components/BadgeSheet';
import { NextBadgeList } from '../components/NextBadgeList';
import { useBadgeStatuses } from '../hooks/badgeQueryHooks';
import type { BadgeStatus } from '../types';

export function BadgesScreen(): ReactElement {
  const { t } = useTranslation();
  const badgesQuery = useBadgeStatuses();
  const [selectedBadge, setSelectedBadge] = useState<BadgeStatus | null>(null);

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t('badges.title') }} />
      <QueryContent query={badgesQuery}>
        {(badges) => (
          <>
            <View style={styles.summary}>
              <Metric
                label={t('badges.collected')}
                value={t('badges.progress', {
                  progress: badges.filter((badge) => badge.earnedAt !== null).length,
                  total: badges.length,
                })}
              />
            </View>
            <BadgeGrid badges={badges} onSelect={setSelectedBadge} />
            <NextBadgeList badges={badges} onSelect={setSelectedBadge} />
          </>
        )}
      </QueryContent>
      {selectedBadge && <BadgeSheet badge={selectedBadge} onClose={() => setSelectedBadge(null)} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
