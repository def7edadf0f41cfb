import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import express from 'express';
import { createBrowserAppRouter } from './browserAppRouter';

test('after a rollback, a browser with a newer page gets the older one', async (context) => {
  const directory = mkdtempSync(join(tmpdir(), 'ghatline-app-'));
  context.after(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'index.html'), 'older page');
  const server = express().use(createBrowserAppRouter(directory)).listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');

  const response = await fetch(`http://127.0.0.1:${server.address().port}/rides`, {
    // Without Cache-Control, fetch marks a conditional request as no-cache.
    headers: {
      'If-Modified-Since': new Date('2099-01-01').toUTCString(),
      'Cache-Control': 'max-age=0',
    },
  });
  assert.equal(await response.text(), 'older page');
});
