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
    reachabilityTest({ ok: isHealthy }) {
      onlineManager.setOnline(isHealthy);
      return Promise.resolve(isHealthy);
    },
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
      // Android's events carry the system's own verdict despite `useNativeReachability`, so only
      // the server's answer means online. Each such event also starts a check.
      if (isInternetReachable === false) setOnline(false);
    }),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

/** Checks reachability now instead of at the next interval. */
export function checkConnectivity(): void {
  void NetInfo.refresh();
}
