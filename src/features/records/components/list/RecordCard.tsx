import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/features/photos';
import { getPrefectureName } from '@/features/prefectures';
import { AppText, KIND_ICONS, KindLabel, RatingStars, Touchable } from '@/shared/components';
import { formatDate, useLanguage } from '@/shared/i18n';
import { radii, spacing, useColors } from '@/shared/theme';

import type { RecordSummary } from '../../types';

interface RecordCardProps {
  record: RecordSummary;
  onPress: (recordId: string) => void;
}

export function RecordCard({ record, onPress }: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const KindIcon = KIND_ICONS[record.kind];
  const date = formatDate(record.visitedAt, language);

  return (
    <Touchable testID="record-card" onPress={() => onPress(record.id)} style={styles.card}>
      {record.coverFileName === null ? (
        <View style={[styles.cover, { backgroundColor: colors[`${record.kind}Tint`] }]}>
          <KindIcon size={44} strokeWidth={1.2} color={colors[record.kind]} />
        </View>
      ) : (
        <Thumbnail fileName={record.coverFileName} style={styles.cover} />
      )}
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {record.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {record.prefectureCode === null
            ? date
            : `${date} · ${getPrefectureName(record.prefectureCode, t)}`}
        </AppText>
        <View style={styles.facts}>
          <KindLabel kind={record.kind} />
          {record.rating !== null && <RatingStars value={record.rating} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  cover: {
    width: 104,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  text: { flex: 1, gap: 2 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: 2,
  },
});
