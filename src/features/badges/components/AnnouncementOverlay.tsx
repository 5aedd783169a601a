import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Touchable } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { createThemedStyles, spacing } from '@/shared/theme';

import { useBadgeText } from '../hooks/useBadgeText';
import type { BadgeStatus } from '../types';
import { AnimatedStamp } from './AnimatedStamp';

const STAMP_INTERVAL_MS = 250;
/** Counted from the start of the last stamp's animation. */
const DISMISS_TIMEOUT_MS = 2750;

/** The sizes fit one, two and three columns into a width of 320 pt. */
function getStampSize(badgeCount: number): number {
  if (badgeCount === 1) return 200;
  return badgeCount <= 4 ? 128 : 88;
}

interface AnnouncementOverlayProps {
  badges: readonly BadgeStatus[];
  onDismiss: () => void;
}

export function AnnouncementOverlay({ badges, onDismiss }: AnnouncementOverlayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const getBadgeText = useBadgeText();
  const dismissOverlay = useEffectEvent(onDismiss);

  const stampSize = getStampSize(badges.length);
  const cellWidth = stampSize * Math.max(1, fontScale);
  const nameVariant = badges.length === 1 ? 'largeTitle' : 'label';
  const title = t('badges.announcement.title', { count: badges.length });
  const message = `${title}: ${badges.map((badge) => getBadgeText(badge).name).join(', ')}`;
  const durationMs = badges.length * STAMP_INTERVAL_MS + DISMISS_TIMEOUT_MS;

  useAnnouncement(message);

  useEffect(() => {
    const timeoutId = setTimeout(() => dismissOverlay(), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        <Touchable
          aria-label={message}
          accessibilityHint={t('common.close')}
          onPress={onDismiss}
          onAccessibilityEscape={onDismiss}
          style={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <AppText variant="title" style={styles.text}>
            {title}
          </AppText>
          <View style={styles.grid}>
            {badges.map((badge, index) => (
              <View key={badge.id} style={[styles.cell, { width: cellWidth }]}>
                <AnimatedStamp
                  badge={badge}
                  size={stampSize}
                  delayMs={(index + 1) * STAMP_INTERVAL_MS}
                >
                  <AppText variant={nameVariant} style={styles.text}>
                    {getBadgeText(badge).name}
                  </AppText>
                </AnimatedStamp>
              </View>
            ))}
          </View>
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {t('badges.announcement.dismiss')}
          </AppText>
        </Touchable>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.background, opacity: 0.97 },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
  },
  grid: {
    maxWidth: 380,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.lg,
  },
  cell: { maxWidth: '100%' },
  text: { textAlign: 'center' },
}));
