import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { amountTextSchema, formatMoney, MAX_AMOUNT_MINOR } from './money';

test('amounts are read as people type them', () => {
  const cases = [
    ['19.99', 1999],
    ['10.5', 1050],
    ['.5', 50],
    ['500.', 50_000],
    ['1,659.84', 165_984],
    ['₹1,00,000.50', 10_000_050],
    ['100,000', 10_000_000],
    ['Rs. 500/-', 50_000],
    ['Rs.500', 50_000],
    [' INR 1 200 ', 120_000],
    ['250 rs', 25_000],
    ['५००', 50_000],
    ['10,00,000', MAX_AMOUNT_MINOR],
  ];
  for (const [text, expectedMinor] of cases)
    assert.equal(amountTextSchema.parse(text), expectedMinor, text);
});

test('an invalid amount gets a message that names the cause', () => {
  const cases = [
    ['', /above ₹0/],
    ['0.00', /above ₹0/],
    ['-5', /above ₹0/],
    ['₹-5', /above ₹0/],
    ['86,40', /comma/],
    ['0,500', /comma/],
    ['86 40', /space/],
    ['1.234', /2 decimal places/],
    ['1000000.01', /₹10,00,000/],
    ['1e3', /such as/],
    ['1.2.3', /such as/],
    ['.', /such as/],
  ];
  for (const [text, expectedMessage] of cases) {
    assert.match(
      amountTextSchema.safeParse(text).error?.issues[0].message ?? '',
      expectedMessage,
      text,
    );
  }
});

test('a formatted amount reads back to the same paise', () => {
  assert.equal(formatMoney(10_000_050), '₹1,00,000.50');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }), (amountMinor) => {
      assert.equal(amountTextSchema.parse(formatMoney(amountMinor)), amountMinor);
    }),
    { seed: 1 },
  );
});
