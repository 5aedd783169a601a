import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

interface MetricProps {
  label: string;
  /** Latin digits and punctuation only: the display font has no other glyphs. */
  value: string;
  unitLabel?: string;
  detail?: string;
}

export function Metric({ label, value, unitLabel, detail }: MetricProps): ReactElement {
  return (
    <View accessible style={styles.metric}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText variant="numeral">{value}</AppText>
        {unitLabel !== undefined && (
          <AppText variant="label" color="textSecondary">
            {unitLabel}
          </AppText>
        )}
      </View>
      {detail !== undefined && <AppText variant="label">{detail}</AppText>}
    </View>
  );
}

export function MetricRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  metric: { flexGrow: 1, maxWidth: '100%' },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
