import type { EndpointMap } from '../contract/endpoint';

export const rideEndpoints = {} satisfies EndpointMap;
