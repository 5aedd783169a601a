import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components';
import { createThemedStyles, radii, spacing } from '@/shared/theme';

import type { Sign } from '../content/signs';

export function SignRow({ sign }: { sign: Sign }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.plate}>
        <AppText variant="largeTitle" accessibilityLanguage="ja" style={styles.signText}>
          {sign.text}
        </AppText>
      </View>
      <View accessible style={styles.description}>
        <AppText>{t(`guides.signs.meanings.${sign.id}`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {sign.reading}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  plate: {
    minWidth: 120,
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  signText: { fontSize: 24, lineHeight: 34, textAlign: 'center' },
  // Wraps below the plate when a large font scale leaves less than flexBasis beside it.
  description: { flexGrow: 1, flexBasis: 140 },
}));
