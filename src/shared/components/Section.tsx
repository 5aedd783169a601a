import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A titled block of content below a hairline. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={useStyles().section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** A Section of ListRows. The last row's hairline is clipped, since the next Section has its own. */
export function RowSection({ title, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Section title={title}>
      <View style={styles.rowFrame}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Section>
  );
}

/** The small heading above a group of rows. */
export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={useStyles().label}>
      {title}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: {
    gap: spacing.lg,
    marginTop: spacing.xl,
    paddingTop: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  rowFrame: { marginVertical: -spacing.md, overflow: 'hidden' },
  rows: { marginBottom: -1 },
  label: { paddingTop: spacing.page, paddingBottom: spacing.xs },
}));
