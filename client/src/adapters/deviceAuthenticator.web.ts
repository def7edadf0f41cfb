import type { DeviceAuthenticator } from '../ports/DeviceAuthenticator';

/** A page cannot ask for the device's lock, so documents open only in the phone app. */
export const deviceAuthenticator: DeviceAuthenticator = {
  authenticateUser: () => Promise.resolve('unsupported'),
};
