import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDayAndTime, formatTime } from '@ghatline/domain/common/format';
import {
  getElapsedMs,
  HOUR_MS,
  MINUTE_MS,
  toIndiaTime,
  WEEK_MS,
} from '@ghatline/domain/common/time';
import fc from 'fast-check';
import {
  createCopyDraft,
  createEditDraft,
  getChangedRideFields,
  toRideFields,
  validateRideDraft,
} from './rideDraft';
import { applyRouteEdit, suggestRideTitle } from './routePlan';
import {
  getDefaultStart,
  getMeetingLeadMs,
  getRideAgainStart,
  listWeekendStarts,
} from './startChoices';

const NOW = '2027-01-07T20:00+05:30';
const ride = {
  title: 'Mysuru breakfast run',
  waypoints: [
    { lat: 12.97, lng: 77.59, label: 'Bengaluru' },
    { lat: 12.3, lng: 76.64, label: 'Near Mysuru' },
  ],
  routeSource: 'gpx',
  routePolyline: '_p~iF~ps|U',
  startAt: '2027-01-09T23:30:00.000Z',
  meetAt: '2027-01-09T23:00:00.000Z',
  clubId: '5b0e1c0a-7d0c-4b53-9a51-3f1f6f0c2a11',
  visibility: 'club',
  capacity: 100,
  requiresApproval: false,
  notes: '',
  viewer: { clubRole: 'member' },
};
const instantArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });

function getChanges(draftChanges) {
  return getChangedRideFields(ride, { ...createEditDraft(ride), ...draftChanges }, NOW);
}

test('an edit holds only the changed fields', () => {
  const startAt = '2027-01-10T00:00:00.000Z';
  assert.deepEqual(getChanges({}), {});
  assert.deepEqual(getChanges({ capacity: '22' }), { capacity: 22 });
  assert.deepEqual(getChanges({ startAt }), { startAt });
  assert.deepEqual(getChanges({ meetingLeadMs: 0 }), { meetAt: null });
  assert.deepEqual(getChanges({ startAt, meetingLeadMs: HOUR_MS }), {
    startAt,
    meetAt: ride.meetAt,
  });
});

test('renaming a point keeps an imported line, and reordering drops it', () => {
  const { routePlan } = createEditDraft(ride);
  const renamedPlan = applyRouteEdit(routePlan, { type: 'rename', index: 0, label: 'East gate' });
  const reorderedPlan = applyRouteEdit(routePlan, { type: 'move', index: 0, offset: 1 });
  assert.deepEqual(Object.keys(getChanges({ routePlan: renamedPlan })), ['waypoints']);
  assert.deepEqual(getChanges({ routePlan: reorderedPlan }), {
    waypoints: ride.waypoints.toReversed(),
    routePolyline: null,
  });
});

test('a loop is titled after its farthest point', () => {
  const loop = applyRouteEdit(createEditDraft(ride).routePlan, { type: 'returnToStart' });
  assert.equal(suggestRideTitle(loop), 'Ride to Mysuru');
});

test('a copy keeps the club only for a rider who may schedule its rides', () => {
  assert.equal(createCopyDraft(ride, NOW).clubId, null);
  assert.equal(createCopyDraft(ride, NOW).visibility, 'private');
  assert.equal(createCopyDraft({ ...ride, viewer: { clubRole: 'lead' } }, NOW).clubId, ride.clubId);
});

test('capacity accepts Indian digits and nothing but a whole number', () => {
  const draft = createEditDraft(ride);
  assert.equal(toRideFields({ ...draft, capacity: ' २२ ' }, NOW).capacity, 22);
  for (const capacity of ['0', '101', '1e1', '2.5', 'ten']) {
    assert.deepEqual(Object.keys(validateRideDraft({ ...draft, capacity }, NOW)), ['capacity']);
  }
});

test('a late meeting time means the evening before only for a start in the small hours', () => {
  assert.equal(
    getMeetingLeadMs('2027-01-10T23:45+05:30', '2027-01-10T00:15+05:30'),
    30 * MINUTE_MS,
  );
  assert.ok(getMeetingLeadMs('2027-01-10T17:30+05:30', '2027-01-10T06:00+05:30') < 0);
});

test('the quick days are future weekend days that include the default start', () => {
  assert.equal(formatDayAndTime(getDefaultStart(NOW)), 'Sun 10 Jan, 6:00 am');
  fc.assert(
    fc.property(instantArbitrary, instantArbitrary, (startAt, now) => {
      assert.ok(listWeekendStarts(null, now).includes(getDefaultStart(now)));
      for (const start of listWeekendStarts(startAt, now)) {
        assert.ok(getElapsedMs(now, start) >= 0);
        assert.match(toIndiaTime(start).format('ddd'), /Sat|Sun/);
        assert.equal(formatTime(start), formatTime(startAt));
      }
    }),
    { seed: 1 },
  );
});

test('Ride again is the first later week that is not past', () => {
  fc.assert(
    fc.property(instantArbitrary, instantArbitrary, (startAt, now) => {
      const nextStart = getRideAgainStart(startAt, now);
      const waitMs = getElapsedMs(Math.max(startAt + 1, now), nextStart);
      assert.equal(getElapsedMs(startAt, nextStart) % WEEK_MS, 0);
      assert.ok(waitMs >= 0 && waitMs < WEEK_MS);
    }),
    { seed: 1 },
  );
});
