import type { EndpointMap } from '../contract/endpoint';

export const documentEndpoints = {} satisfies EndpointMap;
