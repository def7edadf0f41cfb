// Saves a small database of this release, and the API's responses on it, for upgrades.test.ts.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { DAY_MS } from '@ghatline/domain/common/time';
import manifest from '../../../package.json';
import { addTestMember, createTestClub } from '../../support/clubs';
import {
  createActiveTestRide,
  createTestRide,
  createTestRiders,
  joinTestRide,
  MANDYA,
} from '../../support/rides';
import { startTestServer } from '../../support/testServer';

const server = await startTestServer();
const [admin, member, waitlistedRider] = await createTestRiders(server, 3);
await admin.api.addBike({ make: 'KTM', model: '390 Adventure', year: 2024 });
await admin.api.addEmergencyContact({ name: 'Amma', phone: '+919845012345' });

const { id: clubId } = await createTestClub(admin, { privacy: 'approval' });
await addTestMember(admin, clubId, member, 'lead');
await waitlistedRider.api.joinClub({ clubId });
await member.api.createAnnouncement({ clubId, text: 'Breakfast is at Maddur.', pinned: true });

const startAt = new Date(Date.now() + 7 * DAY_MS).toISOString();
const plannedRide = await createTestRide(admin, { clubId, startAt, capacity: 2 });
await joinTestRide(plannedRide, [member, waitlistedRider]);

const { id: rideId } = await createActiveTestRide(admin, [member], { clubId });
const { id: alertId } = await member.api.sendSosAlert({ lat: MANDYA.lat, lng: MANDYA.lng });
await admin.api.endRide({ rideId });
await admin.api.saveExpense({
  rideId,
  expenseId: randomUUID(),
  description: 'Fuel',
  amountMinor: 100_001,
  payerId: admin.id,
  split: 'equal',
});
await member.api.recordPayment({
  rideId,
  fromUserId: member.id,
  toUserId: admin.id,
  amountMinor: 20_000,
});
await server.runDueJobs();

const requests = [
  ['getCurrentUser', {}],
  ['listBikes', {}],
  ['listEmergencyContacts', {}],
  ['listNotifications', {}],
  ['getStats', {}],
  ['getClub', { clubId }],
  ['listClubMembers', { clubId }],
  ['listAuditEntries', { clubId }],
  ['getRide', { rideId: plannedRide.id }],
  ['getRide', { rideId }],
  ['getLedger', { rideId }],
  ['getSosAlert', { alertId }],
];
const reads = [];
for (const [name, input] of requests)
  reads.push({ name, input, output: await admin.api[name](input) });

// A server loads the places again when it starts.
const dumpArguments = ['--inserts', '--no-owner', '--no-comments', '--exclude-table-data=place*'];
const dump = execFileSync('pg_dump', [...dumpArguments, server.databaseUrl], { encoding: 'utf8' });
const snapshot = {
  savedAt: new Date(),
  token: admin.token,
  statements: dump.replace(/^\\(un)?restrict .*$/gm, ''),
  reads,
};
writeFileSync(
  new URL(`snapshots/${manifest.version}.json.gz`, import.meta.url),
  gzipSync(JSON.stringify(snapshot)),
);
await server.stop();
