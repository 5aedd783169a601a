import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

interface FactRowProps {
  label: string;
  children: string | ReactElement;
}

/** A read-only label with its value. */
export function FactRow({ label, children }: FactRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {typeof children === 'string' ? <AppText>{children}</AppText> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: 6 },
  label: { flex: 1 },
});
