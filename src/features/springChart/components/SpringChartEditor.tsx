import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FormScrollView, FullScreenModal, Section } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { CHART_AXES } from '../schema';
import type { ChartAxis, SpringChartForm } from '../types';
import { AnalysisFields } from './AnalysisFields';
import { AxisSlider } from './AxisSlider';
import { RadarChart } from './RadarChart';
import { SpringTypeField } from './SpringTypeField';
import { TreatmentFields } from './TreatmentFields';

const AXIS_FIELD_NAMES = CHART_AXES.map(
  (axis): `springChart.${ChartAxis}` => `springChart.${axis}`,
);

const TEXT_FIELD_NAMES = [
  'springChart.springType',
  'springChart.ph',
  'springChart.sourceTempC',
  'springChart.flowLpm',
] as const;

/** Edits `springChart` of the enclosing form in place, so closing it discards nothing. */
export function SpringChartEditor({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { getFieldState, setFocus } = useFormContext<SpringChartForm>();

  function focusFirstInvalidField(): void {
    const fieldName = TEXT_FIELD_NAMES.find((name) => getFieldState(name).invalid);
    if (fieldName) setFocus(fieldName);
  }

  return (
    <FullScreenModal
      title={t('springChart.title')}
      closeLabel={t('common.done')}
      onClose={onClose}
      onShow={focusFirstInvalidField}
    >
      <FormScrollView>
        <View style={styles.sliders}>
          <LiveRadarChart />
          {CHART_AXES.map((axis) => (
            <AxisSlider key={axis} axis={axis} />
          ))}
        </View>
        <Section title={t('springChart.analysisTitle')}>
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {t('springChart.analysisHint')}
          </AppText>
          <SpringTypeField />
          <AnalysisFields />
        </Section>
        <Section title={t('springChart.treatmentTitle')}>
          <TreatmentFields />
        </Section>
      </FormScrollView>
    </FullScreenModal>
  );
}

function LiveRadarChart(): ReactElement {
  const scores = useWatch<SpringChartForm, typeof AXIS_FIELD_NAMES>({ name: AXIS_FIELD_NAMES });
  return <RadarChart scores={scores} />;
}

const styles = StyleSheet.create({
  sliders: { gap: spacing.lg },
  hint: { marginTop: -spacing.md },
});
