import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSupportedPlatform } from './platform';

test('an unsupported platform is named, with the supported ones', () => {
  assert.throws(() => assertSupportedPlatform('win32 x64'), /not run on win32 x64.*Linux.*WSL/);
});
