import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatPhone, parseMobileNumber } from './phone';

test('every prefix, separator and script gives the same number', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 9_000_000_000, max: 9_999_999_999 }).map(String),
      fc.constantFrom(
        '',
        '0',
        '91',
        '+91',
        '+91 0',
        '0091 ',
        '(+91) ',
        'tel:+91',
        '\u202a+91\u00a0',
      ),
      fc.constantFrom('', ' ', '-', '\u2011', '.', '\u00a0'),
      fc.constantFrom('0', '०', '০', '೦', '௦', '౦', '൦', '૦', '੦', '୦', '۰', '０'),
      (digits, prefix, separator, zero) => {
        const text = `${prefix}${digits.slice(0, 5)}${separator}${digits.slice(5)}`.replace(
          /\d/g,
          (digit) => String.fromCharCode(zero.charCodeAt(0) + Number(digit)),
        );
        assert.equal(parseMobileNumber(text), `+91${digits}`);
      },
    ),
    { seed: 91, numRuns: 500 },
  );
});

test('a number that starts with 91 is read with or without the country code', () => {
  assert.equal(parseMobileNumber('9123456789'), '+919123456789');
  assert.equal(parseMobileNumber('919123456789'), '+919123456789');
});

test('landlines, service numbers and incomplete numbers are refused', () => {
  for (const text of ['080 2345 6789', '011 2345 6789', '1800 425 1234', '+9112345678', '98450']) {
    assert.equal(parseMobileNumber(text), null, text);
  }
});

test('a number is shown in two groups of five', () => {
  assert.equal(formatPhone('+919845012345'), '+91 98450 12345');
});
