import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** True when `children` is a list that scrolls itself; the sheet then has a fixed height. */
  hasList?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet that is visible while mounted. iOS cannot present two at once. */
export function Sheet({ title, onClose, hasList = false, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(DISMISS_DRAG_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0));
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            hasList && styles.listPanel,
            { paddingBottom: insets.bottom },
            offsetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon={X} label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {hasList ? (
            children
          ) : (
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    maxHeight: '88%',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.background,
  },
  listPanel: { height: '75%' },
  handle: {
    alignSelf: 'center',
    width: 34,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.hairline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.page },
}));
