import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { getDatabaseFailure } from '@/lib/database/DatabaseOpenError';
import { useDependencies } from '@/lib/dependencies';
import { createQueryClient } from '@/lib/journalQueries';

import { StartupErrorScreen } from '../screens/StartupErrorScreen';
import { startApp } from '../services/startApp';

/** Renders `children` while the journal is open and readable. The splash screen covers the wait. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement {
  const dependencies = useDependencies();
  // SQLite notices a damaged page only when a query reads it, which can be long after opening.
  const [isCorrupt, setIsCorrupt] = useState(false);
  const [queryClient] = useState(() =>
    createQueryClient((error) => {
      if (getDatabaseFailure(error) === 'corrupt') setIsCorrupt(true);
    }),
  );
  const { isPending, error } = useQuery(
    { queryKey: ['startup'], queryFn: () => startApp(dependencies).then(() => true) },
    queryClient,
  );
  const failure = isCorrupt ? 'corrupt' : error && getDatabaseFailure(error);

  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  function restartApp(): void {
    void queryClient.resetQueries();
    setIsCorrupt(false);
  }

  return (
    <QueryClientProvider client={queryClient}>
      {failure ? (
        <StartupErrorScreen reason={failure} onRetry={restartApp} />
      ) : (
        !isPending && children
      )}
    </QueryClientProvider>
  );
}
