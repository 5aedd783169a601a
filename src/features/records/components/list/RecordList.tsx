import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { QueryContent, SectionLabel } from '@/shared/components';
import { formatDate, useLanguage } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { groupBy } from '@/shared/utils/groupBy';

import { RecordCard } from './RecordCard';
import { useRecordSummaries } from '../../hooks/recordQueryHooks';
import type { RecordFilter, RecordSummary } from '../../types';

/** A string is a month heading, given as the first day of that month. */
type ListItem = RecordSummary | string;

function insertMonthHeadings(records: RecordSummary[]): ListItem[] {
  const recordsByMonth = groupBy(records, (record) => record.visitedAt.replace(/\d\d$/, '01'));
  return [...recordsByMonth].flatMap(([month, monthRecords]) => [month, ...monthRecords]);
}

interface RecordListProps {
  filter: RecordFilter;
  emptyState: ReactElement;
  bottomPadding: number;
  /** Called before a record opens. */
  onOpenRecord?: () => void;
}

export function RecordList({
  filter,
  emptyState,
  bottomPadding,
  onOpenRecord,
}: RecordListProps): ReactElement {
  const router = useRouter();
  const language = useLanguage();
  const { query, loadNextPage } = useRecordSummaries(filter);
  const listRef = useRef<FlashListRef<ListItem>>(null);

  const filterKey = JSON.stringify(filter);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function openRecord(id: string): void {
    onOpenRecord?.();
    router.navigate({ pathname: '/records/[id]', params: { id } });
  }

  return (
    <QueryContent query={query}>
      {(records) =>
        records.length === 0 ? (
          <View style={{ flex: 1, paddingBottom: bottomPadding }}>{emptyState}</View>
        ) : (
          <FlashList
            ref={listRef}
            testID="record-list"
            data={insertMonthHeadings(records)}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
            getItemType={(item) => typeof item}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <SectionLabel title={formatDate(item, language, 'yearMonth')} />
              ) : (
                <RecordCard record={item} onPress={openRecord} />
              )
            }
            onEndReached={loadNextPage}
            onEndReachedThreshold={2}
            // Enabled, it would keep a newly saved record hidden above the top of the list.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              paddingHorizontal: spacing.page,
              paddingBottom: bottomPadding,
            }}
          />
        )
      }
    </QueryContent>
  );
}
