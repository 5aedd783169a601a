import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, spacing, useColors } from '../theme';
import { AppText } from './AppText';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; null when the progress is indeterminate. */
  fraction: number | null;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const percent = fraction === null ? undefined : Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labelRow}>
        <ActivityIndicator color={colors.textSecondary} />
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      </View>
      {percent !== undefined && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm, paddingVertical: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  track: { height: 4, overflow: 'hidden', borderRadius: 2, backgroundColor: colors.hairline },
  fill: { height: '100%', backgroundColor: colors.textPrimary },
}));
