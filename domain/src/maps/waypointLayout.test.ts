import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { doBoxesOverlap, sampleLine } from './labelPlacement';
import { fitViewport, projectToViewport } from './projection';
import { layOutWaypoints, listWaypointBoxes, type MapWaypoint } from './waypointLayout';

const FRAME = { width: 320, height: 160 };
const BENGALURU = { label: 'Bengaluru', lat: 12.97, lng: 77.59 };
const NANDI_HILLS = { label: 'Nandi Hills', lat: 13.37, lng: 77.68 };

function layOutRoute(waypoints: MapWaypoint[]) {
  const viewport = fitViewport(waypoints, FRAME, { top: 36, right: 36, bottom: 36, left: 36 });
  return layOutWaypoints(waypoints, {
    viewport,
    frame: FRAME,
    obstacles: [],
    linePixels: sampleLine(waypoints.map((waypoint) => projectToViewport(waypoint, viewport))),
    measureTextWidth: (text) => text.length * 7,
  });
}

test('a label stays in the frame and overlaps no symbol or other label', () => {
  const waypointArbitrary = fc.record({
    label: fc.string({ maxLength: 60, size: 'max' }),
    lat: fc.double({ min: 12, max: 14, noNaN: true }),
    lng: fc.double({ min: 74, max: 79, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(waypointArbitrary, { minLength: 2, maxLength: 25 }), (waypoints) => {
      const layout = layOutRoute(waypoints);
      const boxes = layout.flatMap(listWaypointBoxes);
      for (const box of layout.flatMap(({ labelBox }) => labelBox ?? [])) {
        assert.ok(box.x >= box.width / 2 && box.x <= FRAME.width - box.width / 2);
        assert.ok(box.y >= box.height / 2 && box.y <= FRAME.height - box.height / 2);
        assert.deepEqual(
          boxes.filter((other) => doBoxesOverlap(box, other)),
          [box],
        );
      }
    }),
    { seed: 5 },
  );
});

test('labels go on the side that the route does not take', () => {
  const [start, end] = layOutRoute([BENGALURU, NANDI_HILLS]);
  assert.ok(start.labelBox.y > start.symbolBox.y);
  assert.ok(end.labelBox.y < end.symbolBox.y);
});

test('a round trip labels its start once', () => {
  const layout = layOutRoute([BENGALURU, NANDI_HILLS, BENGALURU]);
  const labels = layout.filter(({ labelBox }) => labelBox).map(({ text }) => text);
  assert.deepEqual(labels, ['Bengaluru', 'Nandi Hills']);
});

test('a label loses its address, and a long one is cut', () => {
  const layout = layOutRoute([
    { ...BENGALURU, label: 'Cubbon Park, Bengaluru, Karnataka' },
    { ...NANDI_HILLS, label: 'The second hairpin on the way to Nandi Hills' },
  ]);
  assert.deepEqual(
    layout.map(({ text }) => text),
    ['Cubbon Park', 'The second hairpin on t…'],
  );
});
