import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components';
import { spacing } from '@/shared/theme';

/** Floats at the bottom centre, clear of the zoom buttons and of Google's logo. */
export function MapButton(
  props: Pick<ComponentProps<typeof Button>, 'icon' | 'label' | 'onPress'>,
): ReactElement {
  return <Button variant="floating" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', alignSelf: 'center', bottom: spacing.md, maxWidth: '60%' },
});
