import { synchronizeClock } from '../api/serverClock';
import type { Ports } from '../ports/Ports';
import { endSession, useSessionStore } from '../session/sessionStore';
import { deviceAuthenticator } from './deviceAuthenticator';
import { createHttpApiClient } from './httpApiClient';
import { locationProvider } from './locationProvider';
import { locationUpdates } from './locationUpdates';
import { createNotifier } from './notifier';
import { smsComposer } from './smsComposer';
import { createTokenRevoker } from './tokenRevoker';
import { createTokenStore } from './tokenStore';
import { createWebSocketChannel } from './webSocketChannel';

/** The real adapters of the current platform. */
export function createPorts(serverUrl: string): Ports {
  return {
    serverUrl,
    apiClient: createHttpApiClient(serverUrl, {
      getToken: () => useSessionStore.getState().token,
      onTokenRejected: endSession,
      onServerTime: synchronizeClock,
    }),
    realtimeChannel: createWebSocketChannel(serverUrl),
    tokenStore: createTokenStore('ghatline.token'),
    tokenRevoker: createTokenRevoker(serverUrl, createTokenStore('ghatline.endedTokens')),
    deviceAuthenticator,
    locationProvider,
    locationUpdates,
    notifier: createNotifier(),
    smsComposer,
  };
}
