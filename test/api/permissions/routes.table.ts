import { definePermissionTable } from './permissionTable';

const waypoints = [
  { lat: 12.9716, lng: 77.5946 },
  { lat: 12.3052, lng: 76.6552 },
];
const trackPoints = waypoints.map(({ lat, lng }) => `<trkpt lat="${lat}" lon="${lng}"/>`);
const file = Buffer.from(`<gpx><trk><trkseg>${trackPoints.join('')}</trkseg></trk></gpx>`);

export const routeTable = definePermissionTable({
  name: 'routes',
  createScenario: async (server) => ({ callers: { rider: await server.createTestUser() } }),
  rows: {
    calculateRoute: { getInput: () => ({ waypoints }), expected: { others: 200 } },
    importGpx: { getInput: () => ({ file }), expected: { others: 200 } },
  },
});
