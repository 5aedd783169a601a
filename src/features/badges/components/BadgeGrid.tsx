import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Touchable } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { useBadgeText } from '../hooks/useBadgeText';
import type { BadgeStatus } from '../types';
import { BadgeStamp } from './BadgeStamp';

const MAX_COLUMN_COUNT = 3;
const MAX_STAMP_SIZE = 100;
/** Fits the longest word of any caption at a fontScale of 1. */
const MIN_CELL_WIDTH = 84;

interface BadgeGridProps {
  badges: readonly BadgeStatus[];
  onSelect: (badge: BadgeStatus) => void;
}

export function BadgeGrid({ badges, onSelect }: BadgeGridProps): ReactElement {
  const getBadgeText = useBadgeText();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * spacing.page;
  const fittingColumnCount = Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(fittingColumnCount, MAX_COLUMN_COUNT));
  const stampSize = Math.min(gridWidth / columnCount - spacing.md, MAX_STAMP_SIZE);

  return (
    <View style={styles.grid}>
      {badges.map((badge) => {
        const { name, requirement, shortStatus, longStatus } = getBadgeText(badge);
        const isLocked = badge.earnedAt === null;
        return (
          <Touchable
            key={badge.id}
            aria-label={[name, longStatus].join(', ')}
            accessibilityHint={requirement}
            onPress={() => onSelect(badge)}
            style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
          >
            <BadgeStamp badge={badge} size={stampSize} isLocked={isLocked} />
            <AppText
              variant="label"
              color={isLocked ? 'textSecondary' : 'textPrimary'}
              style={styles.name}
            >
              {name}
            </AppText>
            <AppText variant="caption" color="textSecondary" style={styles.status}>
              {shortStatus}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.page,
  },
  cell: { alignItems: 'center', paddingHorizontal: spacing.xs },
  name: { marginTop: spacing.sm, textAlign: 'center' },
  status: { textAlign: 'center' },
});
