import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { UNAUTHENTICATED_CLOSE_CODE } from '@ghatline/domain/contract/socketMessages';
import { createWebSocketChannel } from './webSocketChannel';

const ABNORMAL_CLOSE_CODE = 1006;

function openChannel({ mock }: TestContext) {
  const sockets = [];
  mock.timers.enable({ apis: ['setTimeout'] });
  mock.method(Math, 'random', () => 1);
  globalThis.WebSocket = class {
    send = mock.fn();
    close = mock.fn();
    constructor(readonly url: string) {
      sockets.push(this);
    }
  };
  const channel = createWebSocketChannel('https://ghatline.test');
  channel.open('secret');
  return { channel, sockets };
}

test('sends the token as the first message, and is connected once the server is ready', (context) => {
  const { channel, sockets } = openChannel(context);
  sockets[0].onopen();
  assert.equal(sockets[0].url, 'wss://ghatline.test/ws');
  assert.deepEqual(sockets[0].send.mock.calls[0].arguments, ['{"type":"auth","token":"secret"}']);
  assert.equal(channel.getStatus(), 'connecting');
  sockets[0].onmessage({ data: '{"type":"ready"}' });
  assert.equal(channel.getStatus(), 'connected');
});

test('doubles the retry delay up to a limit, and drops messages meanwhile', (context) => {
  const { channel, sockets } = openChannel(context);
  for (const [index, expectedDelayMs] of [1000, 2000, 4000, 8000, 8000].entries()) {
    sockets[index].onclose({ code: ABNORMAL_CLOSE_CODE });
    assert.equal(channel.sendMessage({ type: 'auth', token: '' }), false);
    context.mock.timers.tick(expectedDelayMs - 1);
    assert.equal(sockets.length, index + 1);
    context.mock.timers.tick(1);
    assert.equal(sockets.length, index + 2);
  }
});

test('abandons a socket that never becomes ready', (context) => {
  const { channel, sockets } = openChannel(context);
  context.mock.timers.tick(15_000);
  assert.equal(sockets[0].close.mock.callCount(), 1);
  assert.equal(channel.getStatus(), 'reconnecting');
});

test('does not retry a rejected token', (context) => {
  const { channel, sockets } = openChannel(context);
  sockets[0].onclose({ code: UNAUTHENTICATED_CLOSE_CODE });
  context.mock.timers.tick(60_000);
  assert.deepEqual([channel.getStatus(), sockets.length], ['rejected', 1]);
});

test('probes a silent socket, and reconnects only if the probe is not answered', (context) => {
  const { channel, sockets } = openChannel(context);
  for (const type of ['ready', 'heartbeat']) {
    sockets[0].onmessage({ data: JSON.stringify({ type }) });
    context.mock.timers.tick(15_000);
    assert.deepEqual(sockets[0].send.mock.calls.at(-1).arguments, ['{"type":"heartbeat"}']);
    assert.equal(channel.getStatus(), 'connected');
  }
  context.mock.timers.tick(10_000);
  assert.equal(channel.getStatus(), 'reconnecting');
});
