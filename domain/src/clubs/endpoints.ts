import type { EndpointMap } from '../contract/endpoint';

export const clubEndpoints = {} satisfies EndpointMap;
