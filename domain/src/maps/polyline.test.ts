import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  calculateLengthKm,
  decodePolyline,
  encodePolyline,
  splitRouteLine,
  thinLine,
} from './polyline';
import { routePolylineSchema } from './routeSchemas';

const degreesArbitrary = fc.integer({ min: 1, max: 8_000_000 }).map((units) => units / 1e5);
const lineArbitrary = fc.array(
  fc.tuple(degreesArbitrary, degreesArbitrary).map(([lat, lng]) => ({ lat, lng })),
  { minLength: 2 },
);

test('encoding a line gives valid input that decodes to the same line', () => {
  const property = fc.property(lineArbitrary, (line) =>
    assert.deepEqual(decodePolyline(routePolylineSchema.parse(encodePolyline(line))), line),
  );
  fc.assert(property, { seed: 1 });
});

test('thinning keeps both ends and never lengthens a line', () => {
  const property = fc.property(lineArbitrary, fc.integer({ min: 0, max: 5000 }), (line, km) => {
    const thinnedLine = thinLine(line, km);
    assert.deepEqual([thinnedLine[0], thinnedLine.at(-1)], [line[0], line.at(-1)]);
    assert.ok(calculateLengthKm(thinnedLine) <= calculateLengthKm(line) + 1e-6);
  });
  fc.assert(property, { seed: 1 });
});

test('solid and dashed sections cover the line without a gap', () => {
  const line = [0, 1, 2, 3, 4, 5].map((lat) => ({ lat, lng: 77 }));
  const legs = [0, 3].map((index) => ({
    offRoadRanges: [{ startIndex: index, endIndex: index + 1 }],
  }));
  assert.deepEqual(splitRouteLine({ routePolyline: encodePolyline(line), legs }), [
    { coordinates: line.slice(0, 2), isDashed: true },
    { coordinates: line.slice(1, 4), isDashed: false },
    { coordinates: line.slice(3, 5), isDashed: true },
    { coordinates: line.slice(4), isDashed: false },
  ]);
});
