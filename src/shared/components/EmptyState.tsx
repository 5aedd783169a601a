import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { type DrawingName, LineDrawing } from './LineDrawing';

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
      {hasRoomForDrawing && <LineDrawing name={drawing} />}
      <AppText role="heading" variant="title" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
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
  title: { marginTop: spacing.sm },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
});
