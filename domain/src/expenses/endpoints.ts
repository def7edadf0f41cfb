import type { EndpointMap } from '../contract/endpoint';

export const expenseEndpoints = {} satisfies EndpointMap;
