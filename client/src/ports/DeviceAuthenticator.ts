export type AuthenticationResult =
  | 'authenticated'
  | 'cancelled'
  | 'failed'
  /** The phone has no biometric, PIN, pattern or password. */
  | 'noLock'
  /** The platform cannot authenticate its user. */
  | 'unsupported';

export interface DeviceAuthenticator {
  /** Asks for a biometric or the device's PIN. No earlier answer is reused. */
  authenticateUser(promptText: string): Promise<AuthenticationResult>;
}
