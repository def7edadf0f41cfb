import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import { createPool } from '@ghatline/server/adapters/postgres/pool';
import { createQueryRunner } from '@ghatline/server/adapters/postgres/queryRunner';
import { createLogger } from '@ghatline/server/adapters/system/logger';
import { addTestMember, createTestClub } from '../support/clubs';
import { startServerProcess } from '../support/serverProcess';
import { startSmsGateway } from '../support/smsGateway';
import { addTestContacts, listSmsTexts } from '../support/sos';
import { createTestDatabase } from '../support/testDatabase';
import { createTestApiClient } from '../support/testInstance';
import { createLiveTestRide } from '../support/tracking';
import { waitUntil } from '../support/waitUntil';
import { connectLiveRider } from './liveRider';
import { startTcpProxy } from './tcpProxy';
import { startWriteLoad } from './writeLoad';

const RECOVERY_LIMIT_MS = 15_000;
const [LEAD_NUMBER, PEER_NUMBER, WITHDRAWING_NUMBER] = [1, 2, 3];

/**
 * Starts two server processes on one database, with a ride under way. The lead and the write load
 * reach the faulty instance through `loadBalancer`, and it reaches PostgreSQL through
 * `databaseProxy`. Two other riders are on the healthy instance.
 */
export async function startDeployment(context: TestContext) {
  const cleanupFunctions = [];
  context.after(async () => {
    for (const runCleanup of cleanupFunctions.toReversed()) await runCleanup();
  });

  const database = await createTestDatabase();
  const gateway = await startSmsGateway();
  const databaseProxy = await startTcpProxy(database.url);
  const pool = createPool(database.url, 1, createLogger('silent'));
  const db = createQueryRunner(pool);
  cleanupFunctions.push(database.drop, gateway.stop, databaseProxy.refuseConnections, () =>
    pool.end(),
  );

  async function startInstance(databaseUrl: string, environment = {}) {
    const instance = await startServerProcess({ databaseUrl, gateway, environment });
    cleanupFunctions.push(() => instance.stop('SIGKILL'));
    return instance;
  }
  const [faultyInstance, healthyInstance] = await Promise.all([
    startInstance(databaseProxy.url),
    startInstance(database.url),
  ]);
  const loadBalancer = await startTcpProxy(faultyInstance.url);
  cleanupFunctions.push(loadBalancer.refuseConnections);

  const { rideId, riders } = await createLiveTestRide(healthyInstance, 3);
  const [lead, peer, withdrawingRider] = riders;
  const club = await createTestClub(lead);
  await addTestMember(lead, club.id, peer);
  const contacts = await addTestContacts(lead);
  const api = createTestApiClient(loadBalancer.url, lead.token);

  const liveRiders = riders.map((rider) =>
    connectLiveRider(rider === lead ? loadBalancer.url : healthyInstance.url, rider.token, rideId),
  );
  cleanupFunctions.push(...liveRiders.map((rider) => rider.disconnect));
  const [liveLead, livePeer] = liveRiders;
  await waitUntil(() => liveRiders.every((rider) => rider.visiblePings.size === riders.length));

  const writeLoad = startWriteLoad(api, club.id);
  cleanupFunctions.push(writeLoad.abortWriters);
  await writeLoad.waitForWrites();

  async function assertRideRecovers() {
    const startMs = performance.now();
    const [leadSequenceNumber, peerSequenceNumber] = liveRiders.map((rider) =>
      rider.getSequenceNumber(),
    );
    await waitUntil(
      () =>
        liveLead.visiblePings.get(PEER_NUMBER) > peerSequenceNumber &&
        livePeer.visiblePings.get(LEAD_NUMBER) > leadSequenceNumber,
      RECOVERY_LIMIT_MS,
    );
    context.diagnostic(`riders saw each other after ${Math.round(performance.now() - startMs)} ms`);
  }

  function assertConsentHonoured() {
    for (const rider of [liveLead, livePeer])
      assert.ok(!rider.visiblePings.has(WITHDRAWING_NUMBER));
  }

  return {
    api,
    db,
    databaseProxy,
    loadBalancer,
    faultyInstance,
    healthyInstance,
    failures: writeLoad.failures,
    restartFaultyInstance: () => startInstance(databaseProxy.url, faultyInstance.environment),
    /** The rider's socket keeps sending pings, so only the server can hide them. */
    withdrawConsent: () => withdrawingRider.api.setSharing({ rideId, sharing: false }),

    /** Call it when the fault ends. Afterwards, `idleInstance` stops and the other runs all jobs. */
    async assertRecovery(idleInstance = healthyInstance) {
      await assertRideRecovers();
      assertConsentHonoured();
      await writeLoad.waitForWrites();
      assertConsentHonoured();

      await idleInstance.stop();
      const writeCount = await writeLoad.assertAppliedOnce(db);
      context.diagnostic(`${writeCount} writes applied once, ${writeLoad.failures.length} retries`);
      await api.sendSosAlert({});
      await waitUntil(() =>
        contacts.every((contact) => listSmsTexts(gateway, contact).length === 1),
      );
    },
  };
}
