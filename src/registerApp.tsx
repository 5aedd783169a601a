import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { type AppDependencies, DependenciesProvider } from '@/lib/dependencies';
import { routeContext } from '@/routeContext';

export function registerApp(createDependencies: () => AppDependencies): void {
  // StartupGate hides the splash screen once the database is open.
  void preventAutoHideAsync();
  const dependencies = createDependencies();

  registerRootComponent(function App(): ReactElement {
    return (
      <DependenciesProvider dependencies={dependencies}>
        <ExpoRoot context={routeContext} />
      </DependenciesProvider>
    );
  });
}
