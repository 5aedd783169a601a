import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { IconComponent } from './types';

interface ListRowProps {
  title: string;
  onPress: () => void;
  subtitle?: string;
  /** Short text at the trailing edge. */
  detail?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** When defined, the row is one option of a picker and shows a check mark, not a chevron. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  onPress,
  subtitle,
  detail,
  icon: Icon,
  leading,
  trailing,
  isSelected,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isOption = isSelected !== undefined;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {Icon && <Icon size={20} color={colors.textSecondary} />}
      {leading}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.detail}>
          {detail}
        </AppText>
      )}
      {trailing}
      {!isOption && <ChevronRight size={18} color={colors.textSecondary} />}
      {isSelected && <Check size={20} color={colors.textPrimary} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  text: { flex: 1 },
  detail: { maxWidth: '40%', textAlign: 'right' },
}));
