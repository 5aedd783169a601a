import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useColors,
} from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { IconComponent } from './types';

const LABEL_COLORS = {
  filled: 'surface',
  outlined: 'textPrimary',
  floating: 'textPrimary',
  text: 'textPrimary',
  destructive: 'error',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = useColors()[LABEL_COLORS[variant]];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? <ActivityIndicator color={color} /> : Icon && <Icon size={18} color={color} />}
      <AppText variant="bodyStrong" color={LABEL_COLORS[variant]} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  filled: { backgroundColor: colors.textPrimary },
  outlined: { borderWidth: 1, borderColor: colors.controlBorder },
  floating: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  destructive: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
}));
