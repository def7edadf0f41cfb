import { MINUTE_MS, SECOND_MS } from '@ghatline/domain/common/time';
import type { Participant, Ride } from '@ghatline/domain/rides/schemas';
import type { Dependencies } from '@ghatline/server/core/common/Dependencies';
import { ensureActiveRide } from './activeRide';
import { createUseCaseClient } from './demoContext';
import { loadDemoRiders } from './riders';
import { createRouteMotion, type RouteMotion } from './routeMotion';

const TICK_INTERVAL_MS = 5 * SECOND_MS;
/** They send their own pings when a developer opens Live ride. */
const LOGIN_NAMES = ['Meera Hegde', 'Farhan Ali'];
const WEAK_SIGNAL_INTERVAL_MS = 4 * MINUTE_MS;
/** The initial ages are half an interval apart, so at least one of these riders is always stale. */
const WEAK_SIGNAL_AGES_MS = new Map([
  ['Divya Menon', 70 * SECOND_MS],
  ['Rohan D’Souza', 190 * SECOND_MS],
]);

export interface RideSimulation {
  getRideId(): string | undefined;
  stop(): Promise<void>;
}

/** Keeps one demo ride under way, and sends the pings of its riders. */
export async function startRideSimulation(dependencies: Dependencies): Promise<RideSimulation> {
  const { database, logger, timeSource } = dependencies;
  const riders = await loadDemoRiders(dependencies);
  const nextPingTimesMs = new Map<string, number>();
  let currentRideId: string | undefined;

  async function prepareRider(
    { id: rideId, startAt }: Ride,
    rider: Participant,
    getFix: RouteMotion,
  ): Promise<void> {
    const { userId, name, participantNumber, hasPinged } = rider;
    const api = createUseCaseClient(dependencies, userId);
    await api.beginTracking({ rideId });
    const ageMs = WEAK_SIGNAL_AGES_MS.get(name);
    // The ride is created already under way, so a ping from its start supplies the distance so far.
    if (!ageMs && !hasPinged) {
      await api.sendPing({
        rideId,
        ...getFix(participantNumber, Date.parse(startAt)),
        ts: startAt,
      });
    }
    if (!ageMs) return;
    await database.runInTransaction(async (transaction) => {
      const receivedAtMs = transaction.now.getTime() - ageMs;
      const lastPing = { ...getFix(participantNumber, receivedAtMs), receivedAtMs };
      await transaction.tracking.savePings([{ rideId, userId, lastPing, pingDistanceKm: 0 }]);
      transaction.publishEvent({ type: 'participant_changed', rideId, userId });
      nextPingTimesMs.set(userId, receivedAtMs + WEAK_SIGNAL_INTERVAL_MS);
    });
  }

  async function pingIfDue(rideId: string, rider: Participant, getFix: RouteMotion): Promise<void> {
    const { userId, name, participantNumber } = rider;
    const now = timeSource.getCurrentTime();
    if (now.getTime() < (nextPingTimesMs.get(userId) ?? 0)) return;
    if (WEAK_SIGNAL_AGES_MS.has(name))
      nextPingTimesMs.set(userId, now.getTime() + WEAK_SIGNAL_INTERVAL_MS);
    const ping = { rideId, ...getFix(participantNumber, now.getTime()), ts: now.toISOString() };
    await createUseCaseClient(dependencies, userId).sendPing(ping);
  }

  async function endRide({ id: rideId, creatorId, participants }: Ride): Promise<void> {
    const absentUserIds = participants
      .filter(({ hasPinged }) => !hasPinged)
      .map(({ userId }) => userId);
    await createUseCaseClient(dependencies, creatorId).endRide({ rideId, absentUserIds });
  }

  async function advanceRide(): Promise<void> {
    const ride = await ensureActiveRide(dependencies, riders);
    const getFix = createRouteMotion(ride);
    const hasArrived = getFix(1, timeSource.getCurrentTime().getTime()).speedKmh === 0;
    if (hasArrived) return endRide(ride).then(advanceRide);

    const simulatedRiders = ride.participants.filter(({ userId }) =>
      riders.some(({ id, name }) => id === userId && !LOGIN_NAMES.includes(name)),
    );
    if (ride.id !== currentRideId) {
      for (const rider of simulatedRiders) await prepareRider(ride, rider, getFix);
      currentRideId = ride.id;
    }
    for (const rider of simulatedRiders) await pingIfDue(ride.id, rider, getFix);
  }

  const runTick = (): Promise<void> =>
    advanceRide().catch((error: unknown) => logger.warn({ error }, 'ride simulation failed'));
  let lastTick = runTick();
  await lastTick;
  const timer = setInterval(() => void (lastTick = lastTick.then(runTick)), TICK_INTERVAL_MS);

  return {
    getRideId: () => currentRideId,
    stop() {
      clearInterval(timer);
      return lastTick;
    },
  };
}
