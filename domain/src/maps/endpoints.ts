import type { EndpointMap } from '../contract/endpoint';
import { baseMapEndpoints } from './baseMapEndpoints';
import { placeEndpoints } from './placeEndpoints';
import { routeEndpoints } from './routeEndpoints';

export const mapEndpoints = {
  ...baseMapEndpoints,
  ...placeEndpoints,
  ...routeEndpoints,
} satisfies EndpointMap;
