import type { Waypoint } from '@ghatline/domain/maps/routeSchemas';

const DEMO_PLACES = {
  'Cubbon Park': { lat: 12.9763, lng: 77.5929 },
  Hebbal: { lat: 13.0422, lng: 77.5913 },
  Kengeri: { lat: 12.9077, lng: 77.4829 },
  'Silk Board': { lat: 12.9177, lng: 77.6238 },
  Kunigal: { lat: 13.0232, lng: 77.0252 },
  Chikmagalur: { lat: 13.3161, lng: 75.772 },
  Chikkaballapur: { lat: 13.4355, lng: 77.7315 },
  Lepakshi: { lat: 13.8047, lng: 77.6086 },
  'Nandi Hills': { lat: 13.3702, lng: 77.6835 },
  Maddur: { lat: 12.5847, lng: 77.0429 },
  Mysuru: { lat: 12.3052, lng: 76.6552 },
  Krishnagiri: { lat: 12.5186, lng: 78.2137 },
  Yercaud: { lat: 11.7753, lng: 78.2093 },
  Kolar: { lat: 13.1367, lng: 78.1292 },
  'Chandni Chowk': { lat: 18.5074, lng: 73.7823 },
  Wai: { lat: 17.9524, lng: 73.8906 },
  Mahabaleshwar: { lat: 17.9237, lng: 73.6586 },
  'India Gate': { lat: 28.6129, lng: 77.2295 },
  Murthal: { lat: 29.0283, lng: 77.0722 },
  Neemrana: { lat: 27.9889, lng: 76.3844 },
  Madikeri: { lat: 12.4244, lng: 75.7382 },
  Mandya: { lat: 12.5223, lng: 76.897 },
  Hassan: { lat: 13.0072, lng: 76.0962 },
  Tumakuru: { lat: 13.3409, lng: 77.101 },
  Chitradurga: { lat: 14.2251, lng: 76.398 },
  Sakleshpur: { lat: 12.9442, lng: 75.7854 },
  Lonavala: { lat: 18.7546, lng: 73.4062 },
};

export type DemoPlaceName = keyof typeof DEMO_PLACES;

export function createDemoWaypoints(placeNames: readonly DemoPlaceName[]): Waypoint[] {
  return placeNames.map((label) => ({ label, ...DEMO_PLACES[label] }));
}
