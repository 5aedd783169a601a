import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { IllustratedHeading } from './IllustratedHeading';
import type { DrawingName } from './LineDrawing';

/** Below this height the drawing would push the message and its buttons out of view. */
const MIN_HEIGHT_FOR_DRAWING = 400;

interface EmptyStateProps {
  drawing: DrawingName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent when there is no content, or the content failed to load. */
export function EmptyState({ drawing, title, message, children }: EmptyStateProps): ReactElement {
  const [hasRoomForDrawing, setHasRoomForDrawing] = useState(true);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) =>
        setHasRoomForDrawing(nativeEvent.layout.height >= MIN_HEIGHT_FOR_DRAWING)
      }
      style={styles.fill}
      contentContainerStyle={styles.container}
    >
      <IllustratedHeading
        drawing={hasRoomForDrawing ? drawing : null}
        title={title}
        message={message}
        maxWidth={320}
      />
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  actions: { maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
});
