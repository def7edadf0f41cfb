import { MINUTE_MS, SECOND_MS } from '@ghatline/domain/common/time';
import { advanceOdometer, type Odometer } from '@ghatline/domain/tracking/distance';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { LiveRosterEntry, ReceivedPing } from '../../../ports/repositories/TrackingRepository';
import type { Dependencies } from '../../common/Dependencies';

const FLUSH_INTERVAL_MS = 2 * SECOND_MS;
/** Longer than a roster is cached, so that a roster holds whatever an evicted ride had saved. */
const IDLE_RIDE_TTL_MS = 10 * MINUTE_MS;

interface Track {
  rideId: string;
  userId: string;
  lastPing: ReceivedPing | null;
  odometer: Odometer;
}

/**
 * Each rider's last ping and distance, kept in memory and saved in bulk. Every instance sums every
 * ping and the largest sum stands, so a rider who changes instance is not counted twice.
 */
export interface TrackStore {
  /** Only the instance that received a ping from the phone (`isLocal`) saves it. */
  recordPing(rideId: string, entry: LiveRosterEntry, ping: ReceivedPing, isLocal: boolean): void;
  getLastPing(rideId: string, entry: LiveRosterEntry): ReceivedPing | null;
  erasePosition(rideId: string, userId: string): void;
  deleteRide(rideId: string): void;
  /** Makes the database the source again, after events may have been missed. */
  deleteSavedTracks(): void;
  /** Saves all that this instance knows of one ride. */
  flushRide(rideId: string): Promise<void>;
  close(): Promise<void>;
}

export function createTrackStore({
  database,
  logger,
}: Pick<Dependencies, 'database' | 'logger'>): TrackStore {
  const tracksByRideId = new LRUCache<string, Map<string, Track>>({
    ttl: IDLE_RIDE_TTL_MS,
    ttlAutopurge: true,
  });
  const unsavedTracks = new Set<Track>();
  // Concurrent statements would skip each other's rows.
  const runSerially = pLimit(1);

  async function saveTracks(tracks: Track[]): Promise<void> {
    if (tracks.length === 0) return;
    const records = tracks.map(({ rideId, userId, lastPing, odometer }) => ({
      rideId,
      userId,
      lastPing,
      pingDistanceKm: odometer.distanceKm,
    }));
    for (const track of tracks) unsavedTracks.delete(track);
    const savedCount = await database.tracking.savePings(records).catch((error: unknown) => {
      logger.error({ error }, 'saving pings failed');
      return 0;
    });
    if (savedCount < tracks.length) for (const track of tracks) unsavedTracks.add(track);
  }

  function flushUnsavedTracks(): Promise<void> {
    return runSerially(() => {
      for (const track of unsavedTracks) {
        if (!tracksByRideId.has(track.rideId)) unsavedTracks.delete(track);
      }
      return saveTracks([...unsavedTracks]);
    });
  }

  const flushTimer = setInterval(() => {
    if (runSerially.pendingCount === 0) void flushUnsavedTracks();
  }, FLUSH_INTERVAL_MS);

  return {
    recordPing(rideId, { userId, lastPing, pingDistanceKm }, ping, isLocal) {
      const tracks = tracksByRideId.get(rideId) ?? new Map<string, Track>();
      const track = tracks.get(userId) ?? {
        rideId,
        userId,
        lastPing,
        odometer: { distanceKm: pingDistanceKm, anchor: lastPing ?? undefined },
      };
      tracksByRideId.set(rideId, tracks.set(userId, track));
      // A ping that waited in another instance's batch can arrive after a later one.
      if (!isLocal && track.lastPing && track.lastPing.receivedAtMs > ping.receivedAtMs) return;
      track.lastPing = ping;
      track.odometer = advanceOdometer(track.odometer, ping);
      if (isLocal) unsavedTracks.add(track);
    },

    getLastPing: (rideId, entry) =>
      (tracksByRideId.get(rideId)?.get(entry.userId) ?? entry).lastPing,

    erasePosition(rideId, userId) {
      const track = tracksByRideId.get(rideId)?.get(userId);
      if (!track) return;
      track.lastPing = null;
      track.odometer = { distanceKm: track.odometer.distanceKm };
    },

    deleteRide: (rideId) => void tracksByRideId.delete(rideId),

    deleteSavedTracks() {
      for (const tracks of tracksByRideId.values()) {
        for (const [userId, track] of tracks) if (!unsavedTracks.has(track)) tracks.delete(userId);
      }
    },

    flushRide: (rideId) =>
      runSerially(() => saveTracks([...(tracksByRideId.get(rideId)?.values() ?? [])])),

    close() {
      clearInterval(flushTimer);
      return flushUnsavedTracks();
    },
  };
}
