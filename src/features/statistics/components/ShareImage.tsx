import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';

import { JapanSvg } from '@/features/prefectures';
import { formatNumber, useLanguage } from '@/shared/i18n';
import { ColorSchemeOverride, DISPLAY_FONT_FAMILY, lightColors } from '@/shared/theme';

import { getPeriodLabel } from '../services/getPeriodLabel';
import type { Statistics } from '../types';

export const SHARE_IMAGE_SIZE = { width: 1080, height: 1920 };

/** The view is laid out at the image's own pixel size, so that the capture is not resampled. */
function toPoints(pixels: number): number {
  return pixels / PixelRatio.get();
}

const MAP_SIZE = { width: toPoints(912), height: toPoints(1060) };

interface ShareImageProps {
  /** Counts only: the image must not reveal names, notes or coordinates. */
  totals: Pick<
    Statistics,
    'year' | 'recordCount' | 'facilityCount' | 'prefectureCount' | 'prefectureVisitCounts'
  >;
  ref: Ref<View>;
}

/** An off-screen picture. It ignores the system's colour scheme and text size. */
export function ShareImage({ totals, ref }: ShareImageProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const counts = [
    { label: t('statistics.visits'), value: totals.recordCount },
    { label: t('statistics.facilities'), value: totals.facilityCount },
    { label: t('statistics.prefectures'), value: totals.prefectureCount },
  ];

  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={ref} testID="share-image" collapsable={false} style={styles.image}>
        <View>
          <Text allowFontScaling={false} style={styles.period}>
            {getPeriodLabel(totals.year, t)}
          </Text>
          <Text allowFontScaling={false} style={styles.title}>
            {t('statistics.imageTitle')}
          </Text>
        </View>
        <View style={styles.map}>
          <ColorSchemeOverride value="light">
            <JapanSvg size={MAP_SIZE} visitCounts={totals.prefectureVisitCounts} hasInset />
          </ColorSchemeOverride>
        </View>
        <View style={styles.counts}>
          {counts.map(({ label, value }) => (
            <View key={label} style={styles.count}>
              <Text allowFontScaling={false} style={styles.numeral}>
                {formatNumber(value, language)}
              </Text>
              <Text allowFontScaling={false} style={styles.label}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.footer}>
          <Text allowFontScaling={false} style={styles.wordmark}>
            {t('common.wordmark')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', right: '200%', pointerEvents: 'none' },
  image: {
    width: toPoints(SHARE_IMAGE_SIZE.width),
    height: toPoints(SHARE_IMAGE_SIZE.height),
    justifyContent: 'space-between',
    padding: toPoints(84),
    paddingTop: toPoints(120),
    backgroundColor: lightColors.background,
  },
  period: { fontSize: toPoints(44), fontWeight: '600', color: lightColors.onsen },
  title: { fontSize: toPoints(76), fontWeight: '700', color: lightColors.textPrimary },
  map: {
    ...MAP_SIZE,
    overflow: 'hidden',
    borderRadius: toPoints(42),
    backgroundColor: lightColors.sea,
  },
  counts: { flexDirection: 'row', justifyContent: 'space-around' },
  count: { alignItems: 'center' },
  numeral: {
    fontSize: toPoints(100),
    fontFamily: DISPLAY_FONT_FAMILY,
    color: lightColors.textPrimary,
  },
  label: { fontSize: toPoints(38), color: lightColors.textSecondary },
  footer: {
    alignItems: 'center',
    paddingTop: toPoints(32),
    borderTopWidth: toPoints(3),
    borderTopColor: lightColors.hairline,
  },
  wordmark: {
    fontSize: toPoints(48),
    fontFamily: DISPLAY_FONT_FAMILY,
    color: lightColors.textSecondary,
  },
});
