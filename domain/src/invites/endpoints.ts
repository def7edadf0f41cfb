import type { EndpointMap } from '../contract/endpoint';

export const inviteEndpoints = {} satisfies EndpointMap;
