import { ApiError } from '@ghatline/domain/contract/errors';
import {
  isPlaceholderCoordinate,
  type Ping,
  type PositionTuple,
} from '@ghatline/domain/tracking/pings';
import { LRUCache } from 'lru-cache';
import type { ForwardedPing } from '../../../ports/EventBus';
import type { RateLimit } from '../../../ports/RateLimiter';
import type { LiveRosterEntry } from '../../../ports/repositories/TrackingRepository';
import type { RiderSocket } from '../../../ports/SocketRegistry';
import type { Dependencies } from '../../common/Dependencies';
import { createMessageLimiter } from '../../common/messageLimiter';
import { createBatcher } from './batcher';
import { createPingForwarder } from './pingForwarder';
import { toPositionTuple } from './positionTuple';
import { createRosterCache, type LiveRoster } from './rosterCache';
import { createTrackStore } from './trackStore';

/** Far above a phone's 12 a minute, since a weak signal delivers minutes of pings at once. */
const PING_LIMIT: RateLimit = { name: 'ping', maxCount: 150, windowSeconds: 60 };

/** Checks the consent behind each ping, and relays it to the ride's riders on every instance. */
export interface PingRelay {
  /** Throws unless the rider has joined the active ride and is sharing. */
  acceptPing(userId: string, ping: Ping): Promise<void>;
  /** Sends the last positions of each of the rider's active rides. */
  sendLastPositions(socket: RiderSocket): Promise<void>;
  /** Saves the ride's last pings and distances now instead of at the next interval. */
  flushRide(rideId: string): Promise<void>;
  close(): Promise<void>;
}

function isSharing(
  entry: LiveRosterEntry | undefined,
): entry is LiveRosterEntry & { sharing: true } {
  return entry?.rideState === 'active' && entry.sharing;
}

function createPingError(rideId: string, entry: LiveRosterEntry | undefined): ApiError {
  if (!entry) return new ApiError('NOT_FOUND', `caller has joined no ride with id ${rideId}`);
  return entry.rideState === 'active'
    ? new ApiError('SHARING_OFF', `caller has sharing off in ride ${rideId}`)
    : new ApiError(
        'INVALID_RIDE_STATE',
        `ride ${rideId} has state ${entry.rideState}, expected active`,
      );
}

export function createPingRelay(
  dependencies: Pick<Dependencies, 'database' | 'eventBus' | 'logger' | 'sockets' | 'timeSource'>,
): PingRelay {
  const { database, eventBus, logger, sockets, timeSource } = dependencies;
  const getRoster = createRosterCache(dependencies);
  const tracks = createTrackStore(dependencies);
  const forwarder = createPingForwarder(eventBus);
  const batcher = createBatcher(
    (rideId, userIds) => void sendBatch(rideId, userIds).catch(logFailure),
  );
  const limitersByUserId = new LRUCache<string, () => void>({
    max: 50_000,
    memoMethod: () => createMessageLimiter(PING_LIMIT),
  });
  const previousRosters = new LRUCache<string, LiveRoster>({ max: 1000 });

  function logFailure(error: unknown): void {
    logger.error({ error }, 'relaying positions failed');
  }

  function listPositions(
    rideId: string,
    roster: LiveRoster,
    userIds: Iterable<string>,
  ): PositionTuple[] {
    const now = timeSource.getCurrentTime();
    return Array.from(userIds, (userId) => roster.get(userId))
      .filter(isSharing)
      .flatMap((entry) => {
        const ping = tracks.getLastPing(rideId, entry);
        return ping ? [toPositionTuple(entry.participantNumber, ping, now)] : [];
      });
  }

  /** A rider who joins while connected has missed the positions of riders who are now silent. */
  function sendSnapshotToNewRiders(rideId: string, roster: LiveRoster): void {
    const previousRoster = previousRosters.get(rideId);
    previousRosters.set(rideId, roster);
    if (!previousRoster || previousRoster === roster) return;
    const newUserIds = [...roster.keys()].filter((userId) => !previousRoster.has(userId));
    const positions = listPositions(rideId, roster, roster.keys());
    sockets.sendToUsers(newUserIds, { type: 'ping', rideId, positions });
  }

  /** A batch holds only user ids, so consent and the audience are those at the moment of sending. */
  async function sendBatch(rideId: string, userIds: Set<string>): Promise<void> {
    const roster = await getRoster(rideId);
    const positions = listPositions(rideId, roster, userIds);
    if (positions.length === 0) return;
    sendSnapshotToNewRiders(rideId, roster);
    sockets.sendUnlessCongested(
      roster.keys(),
      { type: 'ping', rideId, positions },
      resendPositions,
    );
  }

  async function sendLastPositions(socket: RiderSocket): Promise<void> {
    for (const rideId of await database.tracking.listActiveRideIds(socket.userId)) {
      const roster = await getRoster(rideId);
      const positions = listPositions(rideId, roster, roster.keys());
      if (roster.has(socket.userId) && positions.length > 0) {
        socket.sendMessage({ type: 'ping', rideId, positions });
      }
    }
  }

  function resendPositions(socket: RiderSocket): void {
    sendLastPositions(socket).catch(logFailure);
  }

  async function acceptForwardedPing({ rideId, userId, ping }: ForwardedPing): Promise<void> {
    const entry = (await getRoster(rideId)).get(userId);
    if (!isSharing(entry)) return;
    tracks.recordPing(rideId, entry, ping, false);
    batcher.addRider(rideId, userId);
  }

  async function hideRider(
    rideId: string,
    userId: string,
    participantNumber: number,
  ): Promise<void> {
    tracks.erasePosition(rideId, userId);
    forwarder.discardPings(rideId, userId);
    const audienceIds = new Set([userId, ...(await getRoster(rideId)).keys()]);
    sockets.sendToUsers(audienceIds, { type: 'sharing_off', rideId, userId, participantNumber });
  }

  eventBus.addListener((event) => {
    if (event.type === 'pings_received') {
      Promise.all(event.pings.map(acceptForwardedPing)).catch(logFailure);
    } else if (event.type === 'sharing_stopped') {
      hideRider(event.rideId, event.userId, event.participantNumber).catch(logFailure);
    } else if (event.type === 'ride_state_changed' && event.state !== 'active') {
      tracks.deleteRide(event.rideId);
    } else if (event.type === 'bus_restored') {
      tracks.deleteSavedTracks();
    }
  });

  return {
    async acceptPing(userId, { rideId, lat, lng, speedKmh, heading, accuracyM, ts }) {
      limitersByUserId.memo(userId)();
      const entry = (await getRoster(rideId)).get(userId);
      if (!isSharing(entry)) throw createPingError(rideId, entry);

      const receivedAtMs = timeSource.getCurrentTime().getTime();
      const timestampMs = Date.parse(ts);
      const ping = { lat, lng, speedKmh, heading, accuracyM, timestampMs, receivedAtMs };
      if (isPlaceholderCoordinate(ping)) return;
      tracks.recordPing(rideId, entry, ping, true);
      batcher.addRider(rideId, userId);
      forwarder.forwardPing({ rideId, userId, ping });
    },
    sendLastPositions,
    flushRide: (rideId) => tracks.flushRide(rideId),
    close() {
      batcher.close();
      return tracks.close();
    },
  };
}
