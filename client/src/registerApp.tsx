import '@expo/metro-runtime';
import '../global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { startConnectivityMonitor } from './api/connectivity';
import { queryClient } from './api/queryClient';
import { startGuidanceService } from './features/guidance/guidanceService';
import { startTrackingServices } from './features/tracking/startTrackingServices';
import { type Ports, PortsContext } from './ports/Ports';
import { restoreSession } from './session/restoreSession';
import { useAppFonts } from './theme/useAppFonts';

/** Starts the app on the adapters that an entry point has constructed. */
export function registerApp(ports: Ports): void {
  void preventAutoHideAsync();
  startConnectivityMonitor(ports.serverUrl);
  const sessionRestoration = restoreSession(ports.tokenStore);
  startTrackingServices(ports, sessionRestoration);
  startGuidanceService(ports.apiClient);

  function App(): ReactNode {
    const areFontsLoaded = useAppFonts();
    const [isRestored, setIsRestored] = useState(false);
    useEffect(() => void sessionRestoration.finally(() => setIsRestored(true)), []);
    return (
      <PortsContext value={ports}>
        <QueryClientProvider client={queryClient}>
          {isRestored && areFontsLoaded && <ExpoRoot context={require.context('../app')} />}
        </QueryClientProvider>
      </PortsContext>
    );
  }

  registerRootComponent(App);
}
