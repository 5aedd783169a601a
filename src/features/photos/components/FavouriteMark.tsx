import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, useColors } from '@/shared/theme';

/** Sits in the top right corner of a photo. */
export function FavouriteMark(): ReactElement {
  const colors = useColors();
  return (
    <View style={useStyles().mark}>
      <Heart size={12} color={colors.error} fill={colors.error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
