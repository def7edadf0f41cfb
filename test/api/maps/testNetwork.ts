import { createOsmFileBuilder } from '../../support/osmFile';

/** Parses "2,0 2,-2" as grid positions. */
export function parsePositions(text: string) {
  return text.split(' ').map((pair) => pair.split(',').map(Number));
}

/** A town from 0,0 to 40,40, with one case of each road rule around it. */
export function createTestNetwork() {
  const builder = createOsmFileBuilder();

  function addRoad(name: string, positions: string, tags = {}) {
    return builder.addWay({ highway: 'tertiary', name, ...tags }, ...parsePositions(positions));
  }

  function addTown(west: number, size: number, getRowTags = (_row: number) => ({})) {
    const offsets = Array.from({ length: size + 1 }, (_value, index) => index);
    for (const offset of offsets) {
      const row = offsets.map((east) => [west + east, offset]);
      const column = offsets.map((north) => [west + offset, north]);
      builder.addWay({ highway: 'residential', ...getRowTags(offset) }, ...row);
      builder.addWay({ highway: 'residential' }, ...column);
    }
  }

  addTown(0, 40, (row) => (row === 5 ? { oneway: 'yes', name: 'One Way Street' } : {}));
  builder.addNode([10.2, 10.2], { amenity: 'fuel', name: 'Zephyr Fuels' });

  for (const [key, east] of Object.entries({ restriction: 2, 'restriction:motorcycle': 12 })) {
    const fromWayId = addRoad('Stem Road', `${east},0 ${east},-2`);
    const toWayId = addRoad('Market Road', `${east},-2 ${east + 2},-2 ${east + 2},0`);
    addRoad('Temple Road', `${east},-2 ${east - 2},-2 ${east - 2},0`);
    builder.addRestriction({ [key]: 'no_left_turn' }, fromWayId, [east, -2], toWayId);
  }

  const ring = '20,43.8 19.86,43.86 19.8,44 19.86,44.14 20,44.2 20.14,44.14 20.2,44 20.14,43.86';
  addRoad('Clock Circle', `${ring} 20,43.8`, { junction: 'roundabout' });
  addRoad('South Road', '20,40 20,43.8');
  addRoad('West Road', '19.8,44 16,44');
  addRoad('North Road', '20,44.2 20,48');
  addRoad('ಪೂರ್ವ ರಸ್ತೆ', '20.2,44 24,44', { 'name:en': 'East Road' });

  addRoad('Old Road', '40,0 50,-20 60,0 60,4 60,10 60,20 60,30 60,35 60,40');
  addRoad('Toll Road', '40,10 60,10', { highway: 'motorway' });
  addRoad('Access Controlled Road', '40,20 60,20', { highway: 'trunk', motorroad: 'yes' });
  addRoad('Kunigal Expressway', '40,30 60,30', { highway: 'trunk' });
  addRoad('Elevated Road', '40,35 60,35', { highway: 'trunk', motorcycle: 'no' });

  builder.addWay({ route: 'ferry', name: 'Passenger Boat' }, [40, 4], [60, 4]);

  addRoad('Isolated Lane', '-2,3 -2,4');
  // A gated campus, and a town as large as the first. No road leads to either.
  addTown(-15, 9);
  addTown(200, 40);
  return builder.encodeFile();
}
