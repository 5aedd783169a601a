import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Metric, MetricRow } from '@/shared/components';
import { formatNumber, useLanguage } from '@/shared/i18n';
import { createThemedStyles, spacing } from '@/shared/theme';

const COUNT_NAMES = ['records', 'photos', 'addedRecords', 'skippedRecords'] as const;

interface CountSummaryProps {
  counts: Partial<Record<(typeof COUNT_NAMES)[number], number>>;
  /** FactRows. */
  children?: ReactNode;
}

/** Large numerals between two hairlines. */
export function CountSummary({ counts, children }: CountSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={useStyles().summary}>
      <MetricRow>
        {COUNT_NAMES.map((name) => {
          const count = counts[name];
          if (count === undefined) return null;
          return (
            <Metric
              key={name}
              label={t(`backup.counts.${name}`)}
              value={formatNumber(count, language)}
            />
          );
        })}
      </MetricRow>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
