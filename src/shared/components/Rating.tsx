import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, useColors } from '../theme';
import { FormField } from './FormField';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const SCORES = [1, 2, 3, 4, 5];

function RatingStar({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  const colors = useColors();
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? colors.rating : colors.controlBorder}
      fill={isFilled ? colors.rating : 'none'}
    />
  );
}

export function RatingStars({ value, size = 14 }: { value: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.score', { score: value })}
      style={styles.stars}
    >
      {SCORES.map((score) => (
        <RatingStar key={score} isFilled={score <= value} size={size} />
      ))}
    </View>
  );
}

interface RatingFieldProps {
  label: string;
  value: number | null;
  onChange: (value: number | null) => void;
}

export function RatingField({ label, value, onChange }: RatingFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField label={label}>
      <View role="radiogroup" style={styles.input}>
        {SCORES.map((score) => (
          <Touchable
            key={score}
            role="radio"
            aria-label={`${label}: ${t('common.score', { score })}`}
            aria-checked={score === value}
            onPress={() => onChange(score)}
            style={styles.touchArea}
          >
            <RatingStar isFilled={value !== null && score <= value} size={30} />
          </Touchable>
        ))}
        {value !== null && (
          <IconButton
            icon={X}
            label={t('common.clearField', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 2 },
  input: { flexDirection: 'row' },
  touchArea: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
