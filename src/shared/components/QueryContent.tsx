import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, useColors } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of a query, and `children` once it has data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (query.data === undefined) return <LoadingState />;
  return children(query.data);
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.textSecondary}
      style={styles.indicator}
    />
  );
}

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState drawing="alert" title={t('common.errorTitle')} message={t('common.errorMessage')}>
      <Button variant="outlined" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1, padding: spacing.xl },
});
