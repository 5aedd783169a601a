import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { type DrawingName, LineDrawing } from './LineDrawing';

interface IllustratedHeadingProps {
  /** Null omits it, where there is no room. */
  drawing: DrawingName | null;
  title: string;
  message?: string;
  maxWidth?: number;
}

/** A centred drawing, title and message. */
export function IllustratedHeading({
  drawing,
  title,
  message,
  maxWidth,
}: IllustratedHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, { maxWidth }]}>
      {drawing !== null && <LineDrawing name={drawing} />}
      <AppText role="heading" variant="title" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { width: '100%', alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm },
  text: { textAlign: 'center' },
});
