import { endpoints } from '@ghatline/domain/contract/endpoints';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const DISCONNECTED_POLL_INTERVAL_MS = 3000;

/** Tells TanStack Query when the server is reachable and when the app is in the foreground. */
export function startConnectivityMonitor(serverUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: serverUrl + endpoints.checkHealth.path,
    reachabilityMethod: endpoints.checkHealth.method,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // While disconnected, NetInfo only waits for an event, which a browser does not always send.
      clearTimeout(pollTimer);
      if (isConnected === false) {
        pollTimer = setTimeout(checkConnectivity, DISCONNECTED_POLL_INTERVAL_MS);
      }
      // It is not a boolean while a check is running.
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

/** Checks reachability now instead of at the next interval. */
export function checkConnectivity(): void {
  void NetInfo.refresh();
}
