import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Chip, ChipRow, EmptyState, KindChips } from '@/shared/components';
import { FLOATING_BUTTON_CLEARANCE, spacing } from '@/shared/theme';

import { NameFilterField } from './NameFilterField';
import { RecordList } from './RecordList';
import type { RecordFilter } from '../../types';

export function FilteredRecords(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [filter, setFilter] = useState<RecordFilter>({});

  function toggleTattooFilter(): void {
    setFilter({ ...filter, tattoo: filter.tattoo ? undefined : 'allowed' });
  }

  return (
    <>
      <NameFilterField
        value={filter.nameText ?? ''}
        onChange={(nameText) => setFilter({ ...filter, nameText })}
      />
      <ChipRow>
        <KindChips value={filter.kind} onChange={(kind) => setFilter({ ...filter, kind })} />
        <Chip
          role="checkbox"
          label={t('detail.tattoo.allowed')}
          isSelected={filter.tattoo !== undefined}
          onPress={toggleTattooFilter}
        />
      </ChipRow>
      <RecordList
        filter={filter}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        emptyState={
          <EmptyState drawing="search" title={t('records.noMatches')}>
            <Button
              variant="outlined"
              label={t('records.clearFilters')}
              onPress={() => setFilter({})}
            />
          </EmptyState>
        }
      />
      <Button
        variant="floating"
        icon={Plus}
        label={t('records.add')}
        onPress={() => router.navigate('/records/new')}
        style={styles.addButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { position: 'absolute', right: spacing.page, bottom: spacing.lg },
});
