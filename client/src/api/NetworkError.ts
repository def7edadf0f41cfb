/** No complete response arrived. The server may or may not have handled the request. */
export class NetworkError extends Error {
  constructor(endpointName: string, cause?: unknown) {
    super(`request ${endpointName} got no response`, { cause });
    this.name = 'NetworkError';
  }
}
