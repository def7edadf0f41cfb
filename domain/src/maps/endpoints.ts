import type { EndpointMap } from '../contract/endpoint';
import { routeEndpoints } from './routeEndpoints';

export const mapEndpoints = { ...routeEndpoints } satisfies EndpointMap;
