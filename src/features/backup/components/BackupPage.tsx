import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottomBar, type DrawingName, IllustratedHeading, ScrollScreen } from '@/shared/components';
import { spacing } from '@/shared/theme';

import type { Progress } from '../types';
import { OperationProgress } from './OperationProgress';

/** Below this height, the drawing would push a warning or one of two choices out of view. */
const MIN_HEIGHT_FOR_DRAWING = 700;

interface BackupPageProps {
  drawing: DrawingName;
  title: string;
  message?: string;
  /** The buttons of the bottom bar. */
  actions: ReactNode;
  /** Shown instead of `actions` while an operation is running. */
  progress?: Progress | null;
  children?: ReactNode;
}

/** The layout of every stage of the Backup and Restore screens. */
export function BackupPage({
  drawing,
  title,
  message,
  actions,
  progress,
  children,
}: BackupPageProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();

  // Stages replace each other without navigation, which a screen reader would not notice. A layout
  // effect runs before the announcement of an error Notice, and so does not interrupt it.
  useLayoutEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScrollScreen>
        <View style={styles.header}>
          <IllustratedHeading
            drawing={height / fontScale >= MIN_HEIGHT_FOR_DRAWING ? drawing : null}
            title={title}
            message={message}
          />
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollScreen>
      <BottomBar>{progress ? <OperationProgress progress={progress} /> : actions}</BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg },
  content: { gap: spacing.lg, marginTop: spacing.xl },
});
