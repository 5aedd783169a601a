import Slider from '@react-native-community/slider';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/shared/components';
import { MIN_TOUCH_SIZE, spacing, useColors } from '@/shared/theme';

import { MAX_AXIS_SCORE } from '../schema';
import type { ChartAxis, SpringChartForm } from '../types';

export function AxisSlider({ axis }: { axis: ChartAxis }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { value: score, onChange } = useController<SpringChartForm, `springChart.${ChartAxis}`>({
    name: `springChart.${axis}`,
  }).field;
  const label = t(`springChart.axes.${axis}.name`);

  return (
    <View style={styles.row}>
      <View style={styles.control}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText
            variant={score === null ? 'caption' : 'bodyStrong'}
            color={score === null ? 'textSecondary' : 'onsen'}
          >
            {score ?? t('common.notSet')}
          </AppText>
        </View>
        <Slider
          accessibilityLabel={label}
          minimumValue={0}
          maximumValue={MAX_AXIS_SCORE}
          step={1}
          tapToSeek
          value={score ?? 0}
          onValueChange={onChange}
          // An unset slider rests at 0, where a touch changes no value but must still set the score.
          onSlidingComplete={onChange}
          minimumTrackTintColor={colors.onsen}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={score === null ? colors.controlBorder : colors.onsen}
          style={styles.slider}
        />
        <View style={[styles.labels, styles.endLabels]}>
          <AppText variant="caption" color="textSecondary">
            {t(`springChart.axes.${axis}.low`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`springChart.axes.${axis}.high`)}
          </AppText>
        </View>
      </View>
      <IconButton
        icon={X}
        label={t('common.clearField', { label })}
        isDisabled={score === null}
        onPress={() => onChange(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.md },
  control: { flex: 1 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  // The style goes to a wrapper; as a row, it stretches Android's shorter SeekBar to its height.
  slider: { flexDirection: 'row', height: MIN_TOUCH_SIZE, marginTop: -spacing.xs },
  endLabels: { marginTop: -spacing.sm },
});
