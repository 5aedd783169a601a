import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface FullScreenModalProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** A page above the current screen that shares its React context. Visible while mounted. */
export function FullScreenModal({
  title,
  closeLabel,
  onClose,
  onShow,
  children,
}: FullScreenModalProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'fade' : 'slide'}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.page, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <Button variant="text" label={closeLabel} onPress={onClose} />
        </View>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  title: { flex: 1 },
}));
