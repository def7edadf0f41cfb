import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { mapThemeSchema } from './mapColors';
import { interpolateZoomStops } from './mapLayers';
import { buildMapStyle } from './mapStyle';

for (const theme of mapThemeSchema.options) {
  test(`the ${theme} style passes MapLibre's validator`, () => {
    const style = buildMapStyle({ theme, serverUrl: 'http://127.0.0.1:4000', version: '1' });
    assert.deepEqual(validateStyleMin(JSON.parse(JSON.stringify(style))), []);
  });
}

test('zoom stops are linear between stops and constant outside them', () => {
  const values = [0, 4, 6, 8, 9, 20].map((zoom) =>
    // prettier-ignore
    interpolateZoomStops([[4, 1], [8, 3], [10, 0]], zoom),
  );
  assert.deepEqual(values, [1, 1, 2, 3, 1.5, 0]);
});
