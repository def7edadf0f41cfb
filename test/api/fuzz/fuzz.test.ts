// A longer run: FUZZ_REQUEST_COUNT=100000 FUZZ_SEED=2 node --import tsx test/api/fuzz/fuzz.test.ts
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { buildRequest } from '@ghatline/domain/contract/apiClient';
import { hasJsonBody } from '@ghatline/domain/contract/endpoint';
import { endpoints } from '@ghatline/domain/contract/endpoints';
import {
  clientMessageSchema,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@ghatline/domain/contract/socketMessages';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { setUpApiTest } from '../../support/apiTest';
import { createLiveTestRide, createPing } from '../../support/tracking';
import { waitUntil } from '../../support/waitUntil';
import { loadPermissionTables } from '../permissions/permissionTable';
import { createInputArbitrary } from './arbitraries';
import { createPrivateRider } from './privateRider';

const REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 2000);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const TARGET_COUNT = Object.keys(endpoints).length + clientMessageSchema.options.length;
/** Each round has a fresh scenario, since a request can end a ride or a session. */
const ROUND_COUNT = Math.ceil(REQUEST_COUNT / TARGET_COUNT / 100);
const ROUND_SIZE = Math.ceil(REQUEST_COUNT / TARGET_COUNT / ROUND_COUNT);
const RESPONSE_TIMEOUT_MS = 20_000;
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const INTERNAL_DETAILS = ['node_modules', 'server/src', 'violates', 'syntax error'];
/** A policy violation, an oversized message, and an unknown token. */
const REFUSAL_CLOSE_CODES = [1008, 1009, UNAUTHENTICATED_CLOSE_CODE];

const tables = await loadPermissionTables();
const server = await setUpApiTest();
const { idsByField, canaries } = await createPrivateRider(server);
const { secretKey } = server.dependencies.settings;
const usedTokens = new Set<string>();
const outcomeCounts = {};

function recordOutcome(outcome: string | number, responseText: string, request: object) {
  outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
  const leakedText = [...canaries, secretKey, ...INTERNAL_DETAILS].find((text) =>
    responseText.includes(text),
  );
  if (outcome >= 500 || leakedText) {
    assert.fail(
      inspect({ outcome, leakedText, request, responseText }, { depth: 5, maxStringLength: 500 }),
    );
  }
}

function generateCases(schema, acceptedInput, callers, seedOffset: number) {
  const ids = [
    ...(JSON.stringify({ ...acceptedInput, file: null }).match(UUID_PATTERN) ?? []),
    ...callers.flatMap((caller) => caller?.id ?? []),
    ...Object.values(idsByField),
  ];
  // Some cases keep the caller's own ids, except for one or two of the private rider's.
  const privateEntries = Object.entries(idsByField).filter(([field]) => field in schema.shape);
  const caseArbitrary = fc.record({
    caller: fc.constantFrom(...callers),
    input: fc
      .tuple(
        createInputArbitrary(schema, acceptedInput, ids),
        fc.subarray(privateEntries),
        fc.nat(3),
      )
      .map(([input, entries, choice]) => ({
        ...input,
        ...Object.fromEntries(choice === 0 ? entries : []),
      })),
  });
  return fc.sample(caseArbitrary, {
    seed: SEED * 10_000 + seedOffset,
    numRuns: ROUND_SIZE,
    unbiased: true,
  });
}

/** A URL can hold only well-formed text, and an upload only bytes. */
function toSendableInput(endpoint, input) {
  const entries = Object.entries(input).map(([name, value]) => {
    const isInBody = hasJsonBody(endpoint) && !endpoint.path.includes(`:${name}`);
    if (isInBody || value instanceof Uint8Array) return [name, value];
    return [name, typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value)];
  });
  return Object.fromEntries(entries);
}

async function sendRequest(endpoint, { caller, input }) {
  const { path, headers, ...request } = buildRequest(endpoint, toSendableInput(endpoint, input));
  if (caller) usedTokens.add(caller.token);
  const response = await fetch(server.url + path, {
    ...request,
    headers: caller ? { ...headers, Authorization: `Bearer ${caller.token}` } : headers,
    redirect: 'manual',
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  recordOutcome(
    response.status,
    [...response.headers.values(), await response.text()].join('\n'),
    input,
  );
}

for (const [index, [name, endpoint]] of Object.entries(endpoints).entries()) {
  test(`generated requests to ${name} cause no server error or leak`, async () => {
    const matchingTables = tables.filter(({ rows }) => rows[name]);
    assert.ok(matchingTables.length > 0, `${name} has no row in a permission table`);
    for (let round = 0; round < ROUND_COUNT; round++) {
      await server.db.executeStatement(sql`DELETE FROM rate_limits`);
      const { createScenario, rows } = matchingTables[round % matchingTables.length];
      const { getInput, expected } = rows[name];
      const scenario = await createScenario(server);
      const callers = Object.entries(scenario.callers).flatMap(([kind, caller]) =>
        Array((expected[kind] ?? expected.others) === 200 ? 12 : 1).fill(caller),
      );
      const acceptedInput = (await getInput?.(scenario)) ?? {};
      const cases = generateCases(
        endpoint.input,
        acceptedInput,
        [...callers, null],
        round * TARGET_COUNT + index,
      );
      for (const testCase of cases) await sendRequest(endpoint, testCase);
    }
  });
}

/** Sends `message` and a heartbeat, and waits until the heartbeat is answered or the socket closes. */
async function sendSocketMessage(socket, message) {
  socket.sendMessage(message);
  socket.sendMessage({ type: 'heartbeat' });
  const isOpen = () => socket.webSocket.readyState === socket.webSocket.OPEN;
  await waitUntil(() => !isOpen() || socket.messages.some(({ type }) => type === 'heartbeat'));
  if (!isOpen())
    assert.ok(REFUSAL_CLOSE_CODES.includes(await socket.waitForClose()), inspect(message));
  socket.webSocket.close();
  assert.ok(!socket.messages.some(({ rideId }) => rideId === idsByField.rideId));
  recordOutcome('socket', JSON.stringify(socket.messages), message);
}

for (const schema of clientMessageSchema.options) {
  const type = schema.shape.type.value;
  test(`generated ${type} messages are answered or close the socket`, async () => {
    for (let round = 0; round < ROUND_COUNT; round++) {
      const { rideId, riders } = await createLiveTestRide(server, 2);
      const acceptedMessage = schema.parse({ type, token: riders[0].token, ...createPing(rideId) });
      for (const { caller, input } of generateCases(schema, acceptedMessage, riders, round)) {
        await sendSocketMessage(
          await server.openSocket(type === 'auth' ? undefined : caller),
          input,
        );
      }
      await riders[0].api.endRide({ rideId });
    }
  });
}

test('the log of those requests and their jobs holds no error, secret or private data', async (context) => {
  await server.runDueJobs();
  context.diagnostic(`responses by status: ${JSON.stringify(outcomeCounts)}`);
  const logEntries = server.logLines.map((line) => JSON.parse(line));
  assert.deepEqual(logEntries.filter(({ level }) => level >= 50).slice(0, 5), []);

  const distinctEntries = new Set(
    logEntries.map(({ time, durationMs, ...entry }) => JSON.stringify(entry)),
  );
  const logText = [...distinctEntries].join('\n');
  const smsValues = server.smsSender.messages.flatMap(({ phone, text }) => [phone.slice(3), text]);
  const secrets = [...canaries, secretKey, ...usedTokens, ...smsValues];
  assert.deepEqual(
    secrets.filter((secret) => logText.includes(secret)),
    [],
  );
});
