import type { EndpointMap } from '../contract/endpoint';

export const trackingEndpoints = {} satisfies EndpointMap;
