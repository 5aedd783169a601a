import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';

interface TabScreenProps {
  title: string;
  /** Rendered at the trailing edge of the title row. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** The frame of a tab: a large title below the status bar. `children` add their own page margin. */
export function TabScreen({ title, accessory, children }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="largeTitle">
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

interface ScrollScreenProps {
  bottomPadding?: number;
  children: ReactNode;
}

/** Scrolling content with the page margin, clear of the home indicator. */
export function ScrollScreen({
  bottomPadding = spacing.xl,
  children,
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[
        styles.scrollContent,
        { paddingBottom: insets.bottom + bottomPadding },
      ]}
    >
      {children}
    </ScrollView>
  );
}

/** Holds a stack screen's main action above the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bottomBar, { paddingBottom: insets.bottom + spacing.md }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.page,
  },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.page },
  bottomBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.background,
  },
}));
