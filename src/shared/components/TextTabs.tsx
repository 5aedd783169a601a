import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { ChoiceOption } from './types';

interface TextTabsProps<Value> {
  options: ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the views of one screen. Includes the page margin. */
export function TextTabs<Value extends string>({
  options,
  value,
  onChange,
}: TextTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {option.label}
            </AppText>
            <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    paddingHorizontal: spacing.page,
  },
  tab: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: spacing.xs,
  },
  underline: { width: 20, height: 2, borderRadius: 1 },
  selectedUnderline: { backgroundColor: colors.textPrimary },
}));
