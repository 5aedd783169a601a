import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/shared/components';
import { createThemedStyles, FLOATING_SHADOW, radii, spacing } from '@/shared/theme';

const ZOOM_FACTOR = 2;

export function ZoomButtons({ onZoom }: { onZoom: (factor: number) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().buttons}>
      <IconButton icon={Plus} label={t('prefectures.zoomIn')} onPress={() => onZoom(ZOOM_FACTOR)} />
      <IconButton
        icon={Minus}
        label={t('prefectures.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
