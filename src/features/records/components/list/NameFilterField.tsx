import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton, useFieldStyles } from '@/shared/components';
import { spacing, useColors } from '@/shared/theme';

interface NameFilterFieldProps {
  value: string;
  onChange: (text: string) => void;
}

export function NameFilterField({ value, onChange }: NameFilterFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  return (
    <View style={[fieldStyles.box, styles.box]}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        aria-label={t('records.filterByName')}
        placeholder={t('records.filterByName')}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={2}
        returnKeyType="search"
        autoCapitalize="none"
        value={value}
        onChangeText={onChange}
        style={fieldStyles.text}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('records.clearText')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { marginHorizontal: spacing.page, marginVertical: spacing.xs, paddingRight: 0 },
});
