import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  formatAge,
  formatDayAndTime,
  formatDuration,
  formatKilometres,
  getFirstName,
} from './format';
import { fromIndiaTime, toIndiaTime } from './time';

test('times are those of Asia/Kolkata, and convert back exactly', () => {
  const dateRange = {
    min: new Date('2000-01-01'),
    max: new Date('2099-01-01'),
    noInvalidDate: true,
  };
  fc.assert(
    fc.property(fc.date(dateRange), (date) => {
      const expected = date.toLocaleString('sv-SE', { timeZone: 'Asia/Kolkata' });
      assert.equal(toIndiaTime(date).format('YYYY-MM-DD HH:mm:ss'), expected);
      assert.deepEqual(fromIndiaTime(toIndiaTime(date)), date);
    }),
    { seed: 330 },
  );
  assert.equal(formatDayAndTime('2027-01-09T23:30:00Z'), 'Sun 10 Jan, 5:00 am');
});

test('distances and durations are rounded as riders say them', () => {
  assert.deepEqual([2.44, 9.97, 100_000.4].map(formatKilometres), [
    '2.4 km',
    '10 km',
    '1,00,000 km',
  ]);
  assert.deepEqual([45, 119.7, 460].map(formatDuration), ['45 min', '2 h', '7 h 40 min']);
});

test('an age gets coarser as it grows', () => {
  const now = '2027-01-07T12:00:00+05:30';
  const expectedAges = {
    '2027-01-07T11:59:30+05:30': 'Just now',
    '2027-01-07T11:55:00+05:30': '5 min ago',
    '2027-01-07T10:00:00+05:30': '2 h ago',
    '2027-01-06T09:00:00+05:30': 'Yesterday',
    '2027-01-04T09:00:00+05:30': 'Mon 4 Jan',
    '2025-01-04T09:00:00+05:30': '4 Jan 2025',
  };
  for (const [instant, expected] of Object.entries(expectedAges)) {
    assert.equal(formatAge(instant, now), expected);
  }
});

test('the name of a deleted account is not shortened', () => {
  assert.equal(getFirstName('Deleted rider'), 'Deleted rider');
});

test('a first name skips leading initials', () => {
  const names = ['Meera Hegde', 'K. S. Ravi', 'A.R. Rahim', 'ಮೀರಾ ಹೆಗಡೆ', 'K'];
  assert.deepEqual(names.map(getFirstName), ['Meera', 'Ravi', 'Rahim', 'ಮೀರಾ', 'K']);
});
