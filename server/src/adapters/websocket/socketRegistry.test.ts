import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test, type TestContext } from 'node:test';
import { WebSocket, WebSocketServer } from 'ws';
import { createSocketRegistry } from './socketRegistry';

const MESSAGE_BYTES = 30_000;
/** Enough to overflow the kernel's socket buffers several times. */
const MESSAGE_COUNT = 2000;
const MESSAGE = { type: 'ping', rideId: 'x'.repeat(MESSAGE_BYTES), positions: [] };

async function connectPausedClient(context: TestContext) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  const [[socket]] = await Promise.all([once(server, 'connection'), once(client, 'open')]);
  context.after(() => {
    client.terminate();
    server.close();
  });
  client.pause();
  const registry = createSocketRegistry();
  registry.registerSocket(socket, { userId: 'rider', sessionId: 'session' });
  return { client, socket, registry };
}

test('a congested socket buffers no positions, and gets the latest once it drains', async (context) => {
  const { client, socket, registry } = await connectPausedClient(context);
  const onDrain = context.mock.fn((riderSocket) =>
    riderSocket.sendMessage({ ...MESSAGE, rideId: 'latest' }),
  );
  for (let index = 0; index < MESSAGE_COUNT; index++)
    registry.sendUnlessCongested(['rider'], MESSAGE, onDrain);
  assert.ok(socket.bufferedAmount < 2 * MESSAGE_BYTES);

  await new Promise((resolve) => {
    client.on('message', (data) => JSON.parse(data).rideId === 'latest' && resolve(undefined));
    client.resume();
  });
  assert.equal(onDrain.mock.callCount(), 1);
});

test('a socket that falls far behind on other messages is disconnected', async (context) => {
  const { socket, registry } = await connectPausedClient(context);
  for (let index = 0; index < MESSAGE_COUNT; index++) registry.sendToUsers(['rider'], MESSAGE);
  await once(socket, 'close');
  assert.equal(registry.hasSockets(), false);
});
