import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doBoxesOverlap } from '@ghatline/domain/maps/labelPlacement';
import fc from 'fast-check';
import { createRoute, toCoordinate } from '../../../../test/testRoutes';
import { buildGuidedRoute } from '../../guidance/core/guidedRoute';
import { advanceGroup } from './group';
import { listGroupRows } from './groupRows';
import { describeGap, summarizeAlerts } from './groupTexts';
import { selectCamera } from './liveCamera';
import { getDotBox, layOutRiderMarkers, RIDER_DOT_SIZE } from './markerLayout';

const NOW_MS = 1_000_000;
// prettier-ignore
const OUT_AND_BACK = buildGuidedRoute(createRoute([[[0, 0], [0, 20]], [[0, 20], [0, 0]]]));
const VIEW = { center: toCoordinate([0, 10]), zoom: 15, heading: 0, width: 390, height: 480 };

/** `riders[0]` is the viewer, and each rider is named after its index. */
function createGroup(riders, viewerRole = 'lead') {
  const participants = riders.map((_, index) => ({
    userId: `user-${index}`,
    name: `Rider${index}`,
    participantNumber: index,
    status: 'joined',
    role: index === 0 ? viewerRole : 'rider',
  }));
  const positions = riders.map((rider, participantNumber) => {
    const { km, eastKm = 0, heading = 0, ageSeconds = 0, stoppedSeconds = 0 } = rider;
    const seenAtMs = NOW_MS - ageSeconds * 1000;
    const lastMove = { seenAtMs: seenAtMs - stoppedSeconds * 1000 };
    const readings = { speedKmh: stoppedSeconds ? 0 : 60, heading, seenAtMs, lastMove };
    return { ...toCoordinate([eastKm, km]), participantNumber, ...readings };
  });
  return advanceGroup([], {
    ride: { participants, viewer: { userId: 'user-0', role: viewerRole } },
    route: OUT_AND_BACK,
    positions: new Map(positions.entries()),
    ownPosition: null,
    ownProgress: null,
    isLateInRide: true,
    nowMs: NOW_MS,
  });
}

function listRowTexts(group, showsAll = false) {
  return listGroupRows(group, [], showsAll).map(({ member, riderCount, gapKm }) =>
    [
      member?.participant.name ?? riderCount,
      ...Object.values(gapKm ? describeGap(gapKm) : {}),
    ].join(' '),
  );
}

test('riders are listed along the route, and one on the way home is ahead', () => {
  const group = createGroup([{ km: 18 }, { km: 16.8 }, { km: 17, heading: 180 }, { km: 18.2 }]);
  assert.deepEqual(listRowTexts(group), [
    'Rider2 5 km ahead',
    'Rider3 200 m ahead',
    'Rider0',
    'Rider1 1.2 km behind',
  ]);
});

test('riders who are together share a row, which never hides a stale rider', () => {
  const closeRiders = [9.55, 9.5, 9.5, 9.45].map((km) => ({ km }));
  const group = createGroup([{ km: 10 }, ...closeRiders, { km: 9.4, ageSeconds: 90 }]);
  assert.deepEqual(listRowTexts(group), ['Rider0', '4 500 m behind', 'Rider5 600 m behind']);
  assert.equal(listRowTexts(group, true).length, 7);
});

test('a rider far behind is flagged to the lead and the sweep only', () => {
  const riders = [{ km: 10 }, { km: 9 }, { km: 7.5 }, { km: 4.5 }];
  for (const role of ['lead', 'sweep']) {
    assert.equal(summarizeAlerts(createGroup(riders, role)), 'Rider3: 3 km behind the group');
  }
  assert.equal(summarizeAlerts(createGroup(riders, 'rider')), null);
});

test('neither a rider far ahead nor an old position flags anyone as far behind', () => {
  const riders = [{ km: 10 }, { km: 18 }, { km: 9.8 }, { km: 5, ageSeconds: 280 }];
  assert.equal(summarizeAlerts(createGroup(riders)), null);
});

test('a rider stopped for minutes is flagged only while the group moves', () => {
  const stoppedRider = { km: 9, stoppedSeconds: 250 };
  const findAlert = (...riders) => summarizeAlerts(createGroup(riders));
  assert.equal(findAlert({ km: 10 }, { km: 9.9 }, stoppedRider), 'Rider2: stopped for 4 min');
  assert.equal(findAlert({ km: 10 }, { km: 9, stoppedSeconds: 90 }), null);
  assert.equal(findAlert(stoppedRider, stoppedRider, { km: 8.5 }), null);
});

test('a base map without streets zooms out to the towns, unless the group is spread out', () => {
  function selectZoom(gapKm, currentZoom, hasStreets = false) {
    const members = createGroup([{ km: 10 }, { km: 10 - gapKm }]);
    const subjects = { ownPosition: members[0].position, members, hasStreets, currentZoom };
    return selectCamera({ kind: 'follow' }, subjects).zoom;
  }
  const listZooms = (currentZoom) =>
    [0.2, 0.5, 2, 3.6, 8].map((gapKm) => selectZoom(gapKm, currentZoom));
  assert.deepEqual(listZooms(10), [10, 10, 12.5, 10, 10]);
  assert.deepEqual(listZooms(12.5), [10, 12.5, 12.5, 12.5, 10]);
  assert.equal(selectZoom(0.2, 10, true), 12.5);
});

test('100 riders at one fuel stop are one labelled marker', () => {
  const riders = Array.from({ length: 100 }, (_, index) => ({ km: 10 + index / 4000 }));
  const [marker, ...otherMarkers] = layOutRiderMarkers(createGroup(riders), VIEW);
  assert.equal(marker.accessibilityLabel, '99 riders, now');
  assert.ok(marker.labelBox);
  assert.deepEqual(otherMarkers, []);
});

test('every rider in view is counted once, and no dot or label covers another', () => {
  const metresArbitrary = fc.integer({ min: -400, max: 400 });
  const riderArbitrary = fc.record({
    km: metresArbitrary.map((metres) => 10 + metres / 1000),
    eastKm: metresArbitrary.map((metres) => metres / 1000),
    ageSeconds: fc.nat(400),
  });
  fc.assert(
    fc.property(
      fc.array(riderArbitrary, { minLength: 2, maxLength: 100, size: 'max' }),
      fc.record({ zoom: fc.integer({ min: 10, max: 15 }), heading: fc.nat(359) }),
      (riders, camera) => {
        const group = createGroup(riders);
        const view = { ...VIEW, ...camera };
        const markers = layOutRiderMarkers(group, view);
        const riderCount = markers.reduce((sum, marker) => sum + marker.riderCount, 0);
        assert.equal(riderCount, riders.length - 1);

        const ownMember = group.find(({ isOwn }) => isOwn);
        const boxes = [ownMember, ...markers].flatMap(({ participant, labelBox, ownOffset }) => {
          const { position } = group.find((member) => member.participant === participant);
          const anchor = getDotBox(ownOffset ? ownMember.position : position, view);
          const [x, y] = [anchor.x + (ownOffset?.x ?? 0), anchor.y + (ownOffset?.y ?? 0)];
          const dotBox = { x, y, width: RIDER_DOT_SIZE, height: RIDER_DOT_SIZE };
          if (!labelBox) return dotBox;
          // Offsets are rounded to whole pixels.
          const size = { width: labelBox.width - 1, height: labelBox.height - 1 };
          return [dotBox, { x: x + labelBox.x, y: y + labelBox.y, ...size }];
        });
        boxes.forEach((box, index) =>
          assert.ok(!boxes.slice(0, index).some((other) => doBoxesOverlap(box, other))),
        );
      },
    ),
    { seed: 6, numRuns: 40 },
  );
});

test('a new route places the riders again without waiting for their next ping', () => {
  const [member] = createGroup([{ km: 10 }]);
  const [placedMember] = advanceGroup([member], {
    ride: { participants: [member.participant], viewer: {} },
    // prettier-ignore
    route: buildGuidedRoute(createRoute([[[0, 4], [0, 20]]])),
    positions: new Map([[0, member.position]]),
    nowMs: NOW_MS,
  });
  assert.deepEqual([member.alongKm, placedMember.alongKm].map(Math.round), [10, 6]);
});
