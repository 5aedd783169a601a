import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components';
import { createThemedStyles, radii, spacing, useColors } from '@/shared/theme';

import { isFreeFlowingUntreated } from '../services/classifyWater';
import type { TreatmentState } from '../types';

interface FreeFlowingLabelProps {
  treatmentStates: readonly TreatmentState[];
}

export function FreeFlowingLabel({ treatmentStates }: FreeFlowingLabelProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  if (!isFreeFlowingUntreated(treatmentStates)) return null;

  return (
    <View style={styles.label}>
      <Droplets size={16} color={colors.onsen} />
      <AppText variant="label" color="onsen" style={styles.text}>
        {t('springChart.freeFlowing')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.onsen,
  },
  text: { flexShrink: 1 },
}));
