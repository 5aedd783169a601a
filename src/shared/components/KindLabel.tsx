import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FacilityKind } from '@/lib/facilityKind';

import { spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { KIND_ICONS } from './kindIcons';

export function KindLabel({ kind }: { kind: FacilityKind }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const Icon = KIND_ICONS[kind];
  return (
    <View style={styles.row}>
      <Icon size={16} color={colors[kind]} />
      <AppText variant="label" color={kind}>
        {t(`common.kind.${kind}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
