import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { RecordTextField } from './boundFields';
import { useRecordField } from '../../hooks/useRecordForm';
import { MAX_BATH_COUNT } from '../../schema';
import type { RecordFormValues } from '../../types';

interface BathRowProps {
  index: number;
  /** Null shows a text field for the name. */
  preset: RecordFormValues['baths'][number]['preset'];
  onRemove: () => void;
}

export function BathRow({ index, preset, onRemove }: BathRowProps): ReactElement {
  const { t } = useTranslation();
  const { value: count, onChange: setCount } = useRecordField(`baths.${index}.count`).field;
  const label = preset === null ? t('editor.baths.other') : t(`bathKinds.${preset}`);

  return (
    <View style={styles.row}>
      <View style={styles.name}>
        {preset === null ? (
          <RecordTextField name={`baths.${index}.kindLabel`} label={t('editor.baths.name')} />
        ) : (
          <AppText>{label}</AppText>
        )}
      </View>
      <View style={[styles.stepper, preset === null && styles.stepperBesideField]}>
        {count === 1 ? (
          <IconButton icon={Trash} label={t('editor.baths.remove', { label })} onPress={onRemove} />
        ) : (
          <IconButton
            icon={Minus}
            label={t('editor.baths.decrease', { label })}
            onPress={() => setCount(count - 1)}
          />
        )}
        <AppText accessibilityLiveRegion="polite" variant="bodyStrong" style={styles.count}>
          {count}
        </AppText>
        <IconButton
          icon={Plus}
          label={t('editor.baths.increase', { label })}
          isDisabled={count === MAX_BATH_COUNT}
          onPress={() => setCount(count + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  name: { flex: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  stepperBesideField: { alignSelf: 'flex-start', marginTop: 27 },
  count: { minWidth: 24, textAlign: 'center' },
});
