import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getInitials } from './identity';

for (const [name, expectedInitials] of [
  ['Kaapi & Corners', 'KC'],
  ['third gear sisters', 'TG'],
  ['Tenzin', 'T'],
  ['🏍️ Deccan Riders', 'DR'],
  ['ಮೀರಾ ಹೆಗಡೆ', 'ಮೀ'],
  ['प्रिया', 'प'],
  ['', ''],
]) {
  test(`the initials of "${name}" are "${expectedInitials}"`, () => {
    assert.equal(getInitials(name), expectedInitials);
  });
}
