import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';

interface FormFieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

export function FormField({ label, hint, errorMessage, children }: FormFieldProps): ReactElement {
  const styles = useFieldStyles();
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {hint !== undefined && (
        <AppText accessibilityLiveRegion="polite" variant="label">
          {hint}
        </AppText>
      )}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.textPrimary },
  invalidBox: { borderColor: colors.error },
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    color: colors.textPrimary,
  },
}));
