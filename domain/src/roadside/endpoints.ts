import type { EndpointMap } from '../contract/endpoint';

export const roadsideEndpoints = {} satisfies EndpointMap;
