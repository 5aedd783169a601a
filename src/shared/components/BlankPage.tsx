import type { ReactElement, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';

/** The frame of a screen that has no header and no tab bar. */
export function BlankPage({ children }: { children: ReactNode }): ReactElement {
  return <SafeAreaView style={useStyles().page}>{children}</SafeAreaView>;
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
}));
