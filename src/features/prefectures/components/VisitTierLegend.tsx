import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components';
import { type ColorName, createThemedStyles, spacing, useColors } from '@/shared/theme';

import { VISIT_TIERS } from '../services/visitTiers';

export function TierSwatch({ color }: { color: ColorName }): ReactElement {
  const colors = useColors();
  return <View style={[useStyles().swatch, { backgroundColor: colors[color] }]} />;
}

export function VisitTierLegend(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.legend}>
      <AppText variant="label" color="textSecondary">
        {t('prefectures.legend')}
      </AppText>
      {VISIT_TIERS.map((tier) => (
        <View key={tier.color} style={styles.item}>
          <TierSwatch color={tier.color} />
          <AppText variant="caption">{tier.rangeLabel}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 1, borderColor: colors.coastline },
}));
