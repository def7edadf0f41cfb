import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseRegistrationNumber } from './registrationNumber';

const VALID_NUMBERS = [
  'KA 01 AB 1234',
  'DL 3 SAB 42',
  'MH 12 4321',
  '22 BH 1234 AA',
  '21 BH 0001 C',
  'KA VA AB 0007',
  'MYS 1234',
];

test('spacing, separators and case do not change the result', () => {
  const separators = fc.array(fc.constantFrom('', ' ', '  ', '-', '–', '.', '\u00a0', '\u200e'), {
    minLength: 10,
  });
  fc.assert(
    fc.property(fc.constantFrom(...VALID_NUMBERS), separators, (expected, gaps) => {
      const characters = expected.replaceAll(' ', '').toLowerCase().split('');
      const text = characters.map((character, index) => gaps[index] + character).join('');
      assert.equal(parseRegistrationNumber(text), expected);
    }),
    { seed: 1 },
  );
});

test('Indian-script digits are converted', () => {
  assert.equal(parseRegistrationNumber('MH १२ AB ४३२१'), 'MH 12 AB 4321');
});

test('a short number without series letters needs its space', () => {
  assert.equal(parseRegistrationNumber('KA 01 123'), 'KA 01 123');
  assert.equal(parseRegistrationNumber('KA01123'), null);
});

test('incomplete and overlong numbers are invalid', () => {
  for (const text of ['KA 01', 'KA 01 AB', 'KA 01 AB 12345', '22 BH 1234', '9845012345', '-']) {
    assert.equal(parseRegistrationNumber(text), null, text);
  }
});
