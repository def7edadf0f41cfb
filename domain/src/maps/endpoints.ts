import type { EndpointMap } from '../contract/endpoint';

export const mapEndpoints = {} satisfies EndpointMap;
