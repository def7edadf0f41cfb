import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeExpiry } from './expiry';

const NOW = '2027-01-07T01:00+05:30';

for (const [expiresAt, label, isSoon] of [
  ['2027-01-07T18:00+05:30', 'Ends today', true],
  ['2027-01-08T00:00+05:30', 'Ends today', true],
  ['2027-01-08T00:01+05:30', 'Ends tomorrow', true],
  ['2027-01-15T00:00+05:30', 'Ends in 7 days', true],
  ['2027-02-01T00:00+05:30', 'Until 31 Jan', false],
  ['2028-01-10T12:00+05:30', 'Until 10 Jan 2028', false],
]) {
  test(`an expiry at ${expiresAt} is described as "${label}"`, () => {
    assert.deepEqual(describeExpiry(expiresAt, NOW), { label, isSoon });
  });
}
