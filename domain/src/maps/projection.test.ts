import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fitViewport, projectToViewport, projectToWorld, TILE_SIZE_PIXELS } from './projection';

const coordinateArbitrary = fc.record({
  lat: fc.double({ min: 6, max: 37, noNaN: true }),
  lng: fc.double({ min: 68, max: 98, noNaN: true }),
});

test('Bengaluru projects into the Web Mercator tile 10/732/474', () => {
  const { x, y } = projectToWorld({ lat: 12.9716, lng: 77.5946 }, 10);
  assert.deepEqual(
    [x, y].map((pixel) => Math.floor(pixel / TILE_SIZE_PIXELS)),
    [732, 474],
  );
});

test('a fitted viewport keeps every coordinate inside its margin', () => {
  const size = { width: 358, height: 152 };
  const margin = { top: 48, right: 10, bottom: 20, left: 60 };
  fc.assert(
    fc.property(fc.array(coordinateArbitrary, { minLength: 1 }), (coordinates) => {
      const viewport = fitViewport(coordinates, size, margin);
      for (const coordinate of coordinates) {
        const { x, y } = projectToViewport(coordinate, viewport);
        assert.ok(x > margin.left - 0.01 && x < size.width - margin.right + 0.01, `x is ${x}`);
        assert.ok(y > margin.top - 0.01 && y < size.height - margin.bottom + 0.01, `y is ${y}`);
      }
    }),
    { seed: 5 },
  );
});
