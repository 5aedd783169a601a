import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { BlankPage, ErrorState } from '@/shared/components';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <BlankPage>
      <ErrorState onRetry={retry} />
    </BlankPage>
  );
}
