import { useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useDependencies } from '@/lib/dependencies';

import { StartupErrorScreen } from '../screens/StartupErrorScreen';
import { startApp } from '../services/startApp';

/** Renders `children` once the app has started. The splash screen covers the wait. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const { isPending, error, refetch } = useQuery({
    queryKey: ['startup'],
    queryFn: () => startApp(dependencies).then(() => true),
  });

  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  if (error) return <StartupErrorScreen error={error} onRetry={refetch} />;
  return isPending ? null : children;
}
