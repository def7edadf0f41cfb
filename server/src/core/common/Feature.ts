import type { EndpointName } from '@ghatline/domain/contract/endpoints';
import type { ServerEvent } from '../../ports/EventBus';
import type { RiderSocket } from '../../ports/SocketRegistry';
import type { Dependencies } from './Dependencies';
import type { Job } from './Job';
import type { UseCase } from './UseCase';

/** Runs on every instance, typically to forward the event to that instance's sockets. */
export type EventHandler<Type extends ServerEvent['type']> = (
  dependencies: Dependencies,
  event: Extract<ServerEvent, { type: Type }>,
) => Promise<void> | void;

/** What one feature adds to the server. `Endpoints` is the type of its endpoint declarations. */
export interface Feature<Endpoints = unknown> {
  useCases: { [Name in keyof Endpoints & EndpointName]: UseCase<Name> };
  jobs?: Job<never>[];
  eventHandlers?: { [Type in ServerEvent['type']]?: EventHandler<Type> };
  /** Runs after a socket has authenticated, on first connection and on every reconnection. */
  sendInitialState?: (dependencies: Dependencies, socket: RiderSocket) => Promise<void>;
}
