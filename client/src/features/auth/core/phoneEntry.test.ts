import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyPhoneEdit } from './phoneEntry';

const CASES = [
  ['starts the second group at the sixth digit', '98450', '984501', '98450 1'],
  ['groups after a repeated digit', '98450', '984500', '98450 0'],
  ['deletes the space with the sixth digit', '98450 1', '98450 ', '98450'],
  ['groups a pasted number', '', '(0) 98450-12345', '098450 12345'],
  ['keeps a pasted country code', '', '\u202a+919845012345\u202c', '+91 98450 12345'],
  ['groups a number pasted over another', '98450 12345', '9000000001', '90000 00001'],
  ['reads Kannada digits', '98450', '98450೧', '98450 1'],
  ['keeps a deletion in the middle as typed', '98450 12345', '9850 12345', '9850 12345'],
  ['lets the space be deleted', '98450 12345', '9845012345', '9845012345'],
  ['keeps text that is not a number', '', '98450 1234O', '98450 1234O'],
];

for (const [behaviour, previousText, text, expectedText] of CASES) {
  test(`applyPhoneEdit ${behaviour}`, () => {
    assert.equal(applyPhoneEdit(previousText, text), expectedText);
  });
}

test('applyPhoneEdit never adds, removes or reorders a digit', () => {
  const removeSeparators = (text) => text.replace(/[^\d+]/g, '');
  fc.assert(
    fc.property(fc.stringMatching(/^[+0]?[\d ]{0,20}$/), (text) => {
      assert.equal(removeSeparators(applyPhoneEdit('', text)), removeSeparators(text));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
