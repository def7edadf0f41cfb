import type { EndpointMap } from '../contract/endpoint';
import { placeEndpoints } from './placeEndpoints';
import { routeEndpoints } from './routeEndpoints';

export const mapEndpoints = { ...placeEndpoints, ...routeEndpoints } satisfies EndpointMap;
