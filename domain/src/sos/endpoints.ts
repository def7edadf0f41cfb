import type { EndpointMap } from '../contract/endpoint';

export const sosEndpoints = {} satisfies EndpointMap;
