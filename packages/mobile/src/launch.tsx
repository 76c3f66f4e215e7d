// Builds the app's root component from the ports that an entry point supplies.
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './context/AppearanceProvider.tsx';
import { PortsContext } from './context/PortsContext.ts';
import { AppShell } from './navigation/AppShell.tsx';
import type { AppPorts } from './ports/appPorts.ts';
import { configureHttpClient } from './services/api/httpClient.ts';
import { startConnectivityMonitor } from './services/connectivityMonitor.ts';
import { queryClient, startQueryRefetching } from './services/queryClient.ts';
import { startSessionRevocation } from './services/sessionRevocation.ts';
import { hydratePersistedStores } from './stores/createPersistedStore.ts';

function useIsHydrated(): boolean {
  const [isHydrated, setIsHydrated] = useState(false);
  useEffect(() => {
    void hydratePersistedStores().finally(() => setIsHydrated(true));
  }, []);
  return isHydrated;
}

function HydratedApp() {
  useEffect(() => startConnectivityMonitor(), []);
  useEffect(() => startQueryRefetching(), []);
  useEffect(() => startSessionRevocation(), []);
  return (
    <AppearanceProvider>
      <AppShell />
    </AppearanceProvider>
  );
}

export function buildRiderApp(ports: AppPorts): ComponentType {
  configureHttpClient(ports);

  return function RiderApp() {
    const isHydrated = useIsHydrated();
    return (
      <PortsContext value={ports}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>{isHydrated && <HydratedApp />}</SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </PortsContext>
    );
  };
}
