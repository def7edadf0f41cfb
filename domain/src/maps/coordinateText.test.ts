import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatCoordinate, parseCoordinateText } from './coordinateText';

test('a coordinate is read in each form that maps apps and keyboards produce', () => {
  for (const text of [
    '12.975, 77.59',
    '12.975,77.59',
    ' 12.975  77.59 ',
    '(12.975, 77.59)',
    '12.975° N, 77.59° E',
    '12.975N 77.59E',
    '12°58\'30.0"N 77°35\'24.0"E',
    '12° 58′ 30″ N, 77° 35′ 24″ E',
    '१२.९७५, ७७.५९',
    '77.59, 12.975',
    'geo:12.975,77.59?z=15',
    'https://maps.example/?q=12.975%2C77.59',
    'https://maps.example/@12.975,77.59,15z',
    'https://maps.example/place/Park/@12.9,77.5,15z/data=!3d12.975!4d77.59',
  ]) {
    assert.equal(formatCoordinate(parseCoordinateText(text)), '12.97500, 77.59000', text);
  }
});

test('names, incomplete pairs and values out of range are not coordinates', () => {
  for (const text of [
    'Sector 12 77',
    'NH 44',
    '12.975',
    '12.975,',
    '1 2 3',
    '95.5, 200.5',
    '12,975 77,59',
    '24/7',
    '7-11',
  ]) {
    assert.equal(parseCoordinateText(text), null, text);
  }
});

test('a formatted coordinate in India is read back unchanged', () => {
  const createDegrees = (min, max) =>
    fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
  fc.assert(
    fc.property(
      fc.record({ lat: createDegrees(7, 37), lng: createDegrees(68, 97) }),
      ({ lat, lng }) => {
        assert.deepEqual(parseCoordinateText(formatCoordinate({ lat, lng })), { lat, lng });
      },
    ),
    { seed: 1 },
  );
});
