import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MiniMap } from '@/features/prefectures';
import { SpringChartDetails } from '@/features/springChart';
import { AppText, Section } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { BathDetails } from './BathDetails';
import { FacilityDetails } from './FacilityDetails';
import { FacilityHistorySection } from './FacilityHistorySection';
import { PhotoStrip } from './PhotoStrip';
import { RecordHeading } from './RecordHeading';
import { getRecordPin } from '../../services/formValues';
import type { JournalEntry } from '../../types';

/** Shows only the sections that have content. */
export function EntryDetails({
  entry: { record, springChart, baths, photos },
}: {
  entry: JournalEntry;
}): ReactElement {
  const { t } = useTranslation();
  const pin = getRecordPin(record);
  return (
    <>
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      <RecordHeading record={record} />
      <MemoSection title={t('fields.notes')} text={record.notes} />
      {springChart && <SpringChartDetails chart={springChart} />}
      <MemoSection title={t('fields.tripMemo')} text={record.tripMemo} />
      <MemoSection title={t('detail.inn')} subtitle={record.innName} text={record.innMemo} />
      <FacilityDetails record={record} />
      <BathDetails baths={baths} />
      {(pin !== null || record.address !== null) && (
        <Section title={t('fields.place')}>
          {pin && (
            <MiniMap coordinate={pin} kind={record.kind} prefectureCode={record.prefectureCode} />
          )}
          {record.address !== null && <AppText selectable>{record.address}</AppText>}
        </Section>
      )}
      <FacilityHistorySection record={record} />
    </>
  );
}

interface MemoSectionProps {
  title: string;
  subtitle?: string | null;
  text: string | null;
}

function MemoSection({ title, subtitle, text }: MemoSectionProps): ReactElement | null {
  if (!subtitle && !text?.trim()) return null;
  return (
    <Section title={title}>
      <View style={styles.memo}>
        {subtitle ? (
          <AppText variant="bodyStrong" selectable>
            {subtitle}
          </AppText>
        ) : null}
        {text ? <AppText selectable>{text}</AppText> : null}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  memo: { gap: spacing.xs, marginTop: -spacing.sm },
});
