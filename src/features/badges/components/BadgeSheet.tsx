import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Sheet } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { useBadgeText } from '../hooks/useBadgeText';
import type { BadgeStatus } from '../types';
import { BadgeStamp } from './BadgeStamp';

const STAMP_SIZE = 200;

interface BadgeSheetProps {
  badge: BadgeStatus;
  onClose: () => void;
}

export function BadgeSheet({ badge, onClose }: BadgeSheetProps): ReactElement {
  const getBadgeText = useBadgeText();
  const { name, requirement, longStatus } = getBadgeText(badge);
  return (
    <Sheet title={name} onClose={onClose}>
      <View style={styles.content}>
        <BadgeStamp badge={badge} size={STAMP_SIZE} isLocked={badge.earnedAt === null} />
        <AppText variant="heading" style={styles.requirement}>
          {requirement}
        </AppText>
        <AppText color="textSecondary" style={styles.status}>
          {longStatus}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: spacing.lg },
  requirement: { marginTop: spacing.xl, textAlign: 'center' },
  status: { marginTop: spacing.xs, textAlign: 'center' },
});
