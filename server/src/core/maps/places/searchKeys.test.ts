import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createSearchKeys, splitWords } from './searchKeys';

test('the keys of any text hold only lower-case ASCII letters and digits', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const { spellingKey, phoneticKey } = createSearchKeys(splitWords(text));
      assert.match(spellingKey + phoneticKey, /^[a-z\d]*$/);
    }),
    { seed: 1 },
  );
});

test('the phonetic key of a prefix is a prefix of the phonetic key, unless it ends in c', () => {
  const letters = fc.stringMatching(/^[a-z]{1,12}$/);
  fc.assert(
    fc.property(letters, letters, (prefix, suffix) => {
      fc.pre(!prefix.endsWith('c'));
      const wholeKey = createSearchKeys([prefix, suffix]).phoneticKey;
      assert.ok(wholeKey.startsWith(createSearchKeys([prefix]).phoneticKey));
    }),
    { seed: 1 },
  );
});
