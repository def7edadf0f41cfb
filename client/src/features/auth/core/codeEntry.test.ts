import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyCodeEdit } from './codeEntry';

const CASES = [
  ['appends a typed digit', '48', '482', '482'],
  ['deletes a digit', '482', '48', '48'],
  ['starts a new code after a complete one', '482713', '4827139', '9'],
  ['reads Kannada digits', '', '೪೮', '48'],
  ['reads a code with a space', '', '482 713', '482713'],
  ['replaces typed digits with a pasted code', '11', '11482713', '482713'],
  ['accepts an autofilled code that begins with the typed digits', '48', '482713', '482713'],
  [
    'finds the code in a pasted SMS',
    '1',
    '1482713 is your code. It works for 10 minutes.',
    '482713',
  ],
];

for (const [behaviour, previousCode, text, expectedCode] of CASES) {
  test(`applyCodeEdit ${behaviour}`, () => {
    assert.equal(applyCodeEdit(previousCode, text), expectedCode);
  });
}
