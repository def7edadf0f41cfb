import type { EndpointMap } from '../contract/endpoint';

export const dealEndpoints = {} satisfies EndpointMap;
