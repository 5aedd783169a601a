import { Stack } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { type FieldErrors, type FieldPath, FormProvider, get } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PhotoField } from '@/features/photos';
import { SpringChartEditor } from '@/features/springChart';
import { FormScrollView, Notice, Section } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { KindField, RecordTextField, ScoreField, TattooField, VisitDateField } from './boundFields';
import { KindSection } from './KindSection';
import { PlaceSection } from './PlaceSection';
import { SaveBar } from './SaveBar';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { EditorState, RecordFormValues } from '../../types';

function listTextFieldsInScreenOrder({ baths }: RecordFormValues): FieldPath<RecordFormValues>[] {
  const bathFields = baths.map((_, index) => `baths.${index}.kindLabel` as const);
  return [
    'name',
    'address',
    'tripMemo',
    'innName',
    'innMemo',
    ...bathFields,
    'saunaTempC',
    'coldBathTempC',
    'priceYen',
    'notes',
  ];
}

export function RecordEditor({ state }: { state: EditorState }): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm(state.initialValues);
  const { saveValues, isSaving, hasSaveFailed } = useEditorExit(form, state);
  const [isChartOpen, setIsChartOpen] = useState(false);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  function revealFirstError(errors: FieldErrors<RecordFormValues>): void {
    const fieldName = listTextFieldsInScreenOrder(form.getValues()).find((name) =>
      get(errors, name),
    );
    if (errors.visitedAt) scrollViewRef.current?.scrollTo({ y: 0 });
    else if (fieldName) form.setFocus(fieldName);
    else setIsChartOpen(true);
  }

  function handleSave(): void {
    Keyboard.dismiss();
    void form.handleSubmit(saveValues, revealFirstError)();
  }

  return (
    <FormProvider {...form}>
      <Stack.Screen
        options={{ title: state.isStored ? t('editor.editTitle') : t('editor.newTitle') }}
      />
      {/* Not collapsable: becoming a native view at Save would reparent the whole form. */}
      <View collapsable={false} style={[styles.form, isSaving && styles.lockedForm]}>
        <FormScrollView ref={scrollViewRef}>
          <View style={styles.essentials}>
            {state.isRecoveredDraft && <Notice message={t('editor.draftRecovered')} />}
            <KindField />
            <RecordTextField name="name" label={t('fields.name')} autoCapitalize="words" />
            <VisitDateField />
            <ScoreField name="rating" />
            <PhotoField />
          </View>
          <PlaceSection />
          <KindSection onOpenChart={() => setIsChartOpen(true)} />
          <Section title={t('editor.details')}>
            <TattooField />
            <RecordTextField
              name="priceYen"
              label={t('fields.priceYen')}
              unitLabel={t('common.unit.yen')}
              inputMode="numeric"
            />
            <RecordTextField name="notes" label={t('fields.notes')} multiline />
          </Section>
        </FormScrollView>
      </View>
      <SaveBar isSaving={isSaving} hasSaveFailed={hasSaveFailed} onSave={handleSave} />
      {isChartOpen && <SpringChartEditor onClose={() => setIsChartOpen(false)} />}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  lockedForm: { pointerEvents: 'none' },
  essentials: { gap: spacing.lg },
});
