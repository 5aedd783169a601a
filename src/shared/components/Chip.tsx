import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { IconComponent } from './types';

interface ChipProps {
  label: string;
  onPress: () => void;
  role: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconComponent;
}

export function Chip({ label, onPress, role, isSelected, icon: Icon }: ChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = isSelected ? 'surface' : 'textPrimary';
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.touchArea}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {Icon && <Icon size={16} color={colors[color]} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  children: ReactNode;
}

/** One horizontally scrolling line that includes the page margin. */
export function ChipRow({ children }: ChipGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function ChipGrid({ children }: ChipGroupProps): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  label: { flexShrink: 1 },
  row: { gap: 6, paddingHorizontal: spacing.page },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
