import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinFacts } from './joinFacts';

test('facts wrap between each other, after a comma, and inside a long phrase', () => {
  const text = joinFacts(['Western Ghats Touring Club', null, 'Sun 10 Jan, 6:00 am', '250 km']);
  assert.equal(
    text.replaceAll('\u00a0', '_'),
    'Western Ghats Touring Club_· Sun_10_Jan, 6:00_am_· 250_km',
  );
});
