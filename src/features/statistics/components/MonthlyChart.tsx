import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components';
import { formatDate, useLanguage } from '@/shared/i18n';
import { createThemedStyles, spacing } from '@/shared/theme';

const MAX_BAR_HEIGHT = 96;

export function MonthlyChart({ visitCounts }: { visitCounts: number[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const maxCount = Math.max(1, ...visitCounts);

  return (
    <View style={styles.chart}>
      {visitCounts.map((count, monthIndex) => {
        const anyDateInMonth = `2000-${String(monthIndex + 1).padStart(2, '0')}-01`;
        const monthName = formatDate(anyDateInMonth, language, 'month');
        // "10月" does not fit under a bar, so numbered months show the number and named ones the initial.
        const axisLabel = /^[a-z]/i.test(monthName)
          ? monthName.charAt(0).toUpperCase()
          : monthIndex + 1;
        return (
          <View
            key={monthName}
            accessible
            aria-label={`${monthName}: ${t('common.visitCount', { count })}`}
            style={styles.column}
          >
            {count > 0 && (
              <AppText maxFontSizeMultiplier={1.2} numberOfLines={1} style={styles.label}>
                {count}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                count === 0 && styles.emptyBar,
                { height: (count / maxCount) * MAX_BAR_HEIGHT },
              ]}
            />
            <AppText color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.label}>
              {axisLabel}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '62%', minHeight: 2, borderRadius: 3, backgroundColor: colors.visitTier3 },
  emptyBar: { backgroundColor: colors.hairline },
  label: { fontSize: 11, lineHeight: 15 },
}));
