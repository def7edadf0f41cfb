import type { ServerMessage } from '@ghatline/domain/contract/socketMessages';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { usePorts } from '../ports/Ports';
import type { ConnectionStatus } from '../ports/RealtimeChannel';

type MessageOfType<Type> = Extract<ServerMessage, { type: Type }>;

/** Calls `onMessage` for each message of `type` while the component is mounted. */
export function useServerMessage<Type extends ServerMessage['type']>(
  type: Type,
  onMessage: (message: MessageOfType<Type>) => void,
): void {
  const { realtimeChannel } = usePorts();
  const handleMessage = useEffectEvent((message: ServerMessage) => {
    if (message.type === type) onMessage(message as MessageOfType<Type>);
  });
  useEffect(
    () => realtimeChannel.subscribeToMessages((message) => handleMessage(message)),
    [realtimeChannel],
  );
}

export function useConnectionStatus(): ConnectionStatus {
  const { realtimeChannel } = usePorts();
  return useSyncExternalStore(realtimeChannel.subscribeToStatus, realtimeChannel.getStatus);
}
