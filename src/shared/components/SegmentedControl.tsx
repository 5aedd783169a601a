import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { FormField } from './FormField';
import { Touchable } from './Touchable';
import type { ChoiceOption } from './types';

interface SegmentedControlProps<Value> {
  /** Prefixes each option's accessible name; screen readers do not announce the group. */
  label: string;
  options: ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={`${label}: ${option.label}`}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <option.icon size={18} color={colors[color]} />}
            <AppText color={color} style={[styles.label, isSelected && styles.selectedLabel]}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SegmentedField<Value>(props: SegmentedControlProps<Value>): ReactElement {
  return (
    <FormField label={props.label}>
      <SegmentedControl {...props} />
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: { borderColor: colors.textPrimary, backgroundColor: colors.surface },
  label: { fontSize: 14, lineHeight: 20 },
  selectedLabel: { fontWeight: '600' },
}));
