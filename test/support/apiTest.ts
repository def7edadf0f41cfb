import { after, afterEach } from 'node:test';
import type { TestInstanceOptions } from './testInstance';
import { startTestServer } from './testServer';

/** Starts the server of one test file. Its time and its fakes' failures reset after each test. */
export async function setUpApiTest(options?: TestInstanceOptions) {
  const server = await startTestServer(options);
  afterEach(() => {
    server.timeSource.resetTime();
    server.smsSender.onSend = undefined;
    server.pushSender.onSend = undefined;
  });
  after(() => server.stop());
  return server;
}
