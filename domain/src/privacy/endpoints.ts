import type { EndpointMap } from '../contract/endpoint';

export const privacyEndpoints = {} satisfies EndpointMap;
