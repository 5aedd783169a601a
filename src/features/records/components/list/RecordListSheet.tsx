import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, EmptyState, Sheet } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { RecordList } from './RecordList';
import type { RecordFilter } from '../../types';

interface RecordListSheetProps {
  title: string;
  visitCount: number;
  filter: RecordFilter;
  /** The button that is offered when no record matches. */
  emptyAction?: ReactElement;
  onClose: () => void;
}

export function RecordListSheet({
  title,
  visitCount,
  filter,
  emptyAction,
  onClose,
}: RecordListSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} hasList onClose={onClose}>
      <AppText color="textSecondary" style={styles.count}>
        {t('common.visitCount', { count: visitCount })}
      </AppText>
      <RecordList
        filter={filter}
        emptyState={
          <EmptyState drawing="mountain" title={t('records.empty.title')}>
            {emptyAction}
          </EmptyState>
        }
        bottomPadding={spacing.xl}
        onOpenRecord={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  count: { marginTop: -spacing.sm, paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
});
