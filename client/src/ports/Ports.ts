import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import { createContext, useContext } from 'react';
import type { DeviceAuthenticator } from './DeviceAuthenticator';
import type { LocationProvider } from './LocationProvider';
import type { LocationUpdates } from './LocationUpdates';
import type { Notifier } from './Notifier';
import type { RealtimeChannel } from './RealtimeChannel';
import type { SmsComposer } from './SmsComposer';
import type { TokenRevoker } from './TokenRevoker';
import type { TokenStore } from './TokenStore';

/** Everything that an entry point hands to the app. */
export interface Ports {
  /** Without a trailing slash. */
  serverUrl: string;
  apiClient: ApiClient;
  realtimeChannel: RealtimeChannel;
  tokenStore: TokenStore;
  deviceAuthenticator: DeviceAuthenticator;
  tokenRevoker: TokenRevoker;
  locationProvider: LocationProvider;
  locationUpdates: LocationUpdates;
  notifier: Notifier;
  smsComposer: SmsComposer;
}

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  const ports = useContext(PortsContext);
  if (!ports) throw new Error('usePorts was called outside PortsContext');
  return ports;
}
