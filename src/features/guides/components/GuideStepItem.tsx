import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FacilityKind } from '@/lib/facilityKind';
import { AppText } from '@/shared/components';
import { radii, spacing, useIsDark } from '@/shared/theme';

import type { GuideStep } from '../content/steps';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../illustrations/geometry';
import { SceneCanvas } from '../illustrations/SceneCanvas';

interface GuideStepItemProps {
  kind: FacilityKind;
  step: GuideStep;
  stepNumber: number;
  stepCount: number;
}

export function GuideStepItem({
  kind,
  step,
  stepNumber,
  stepCount,
}: GuideStepItemProps): ReactElement {
  const { t } = useTranslation();
  const isDarkScheme = useIsDark();
  const title = t(`guides.steps.${step.id}.title`);
  return (
    <View style={styles.step}>
      <View
        accessible
        role="heading"
        aria-label={t('guides.stepLabel', { stepNumber, stepCount, title })}
        style={styles.heading}
      >
        <AppText variant="numeral" color={kind}>
          {stepNumber}
        </AppText>
        <AppText variant="title" style={styles.title}>
          {title}
        </AppText>
      </View>
      {/* Hidden from screen readers: the title and body state everything that the scene shows. */}
      <View
        aria-hidden
        testID="guide-scene"
        style={[styles.scene, isDarkScheme && styles.dimmedScene]}
      >
        <SceneCanvas>
          <step.Scene />
        </SceneCanvas>
      </View>
      <AppText>{t(`guides.steps.${step.id}.body`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md, paddingTop: spacing.xl, paddingBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
  scene: {
    width: '100%',
    aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  dimmedScene: { opacity: 0.92 },
});
