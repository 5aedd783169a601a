import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, radii, spacing, useColors } from '../theme';
import { AppText } from './AppText';

interface NoticeProps {
  message: string;
  isError?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Text buttons. */
  children?: ReactNode;
}

export function Notice({ message, isError = false, style, children }: NoticeProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = isError ? 'error' : 'textPrimary';
  const Icon = isError ? CircleAlert : Info;
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.notice, style]}>
      <View style={styles.messageRow}>
        <Icon size={18} color={colors[color]} style={styles.icon} />
        <AppText role={isError ? 'alert' : undefined} color={color} style={styles.message}>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: { borderRadius: radii.sm, backgroundColor: colors.surfaceMuted },
  messageRow: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  icon: { marginTop: 1 },
  message: { flex: 1, fontSize: 14, lineHeight: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -spacing.md,
  },
}));
