export interface DeviceLock {
  /** Asks for biometrics or the device passcode. `unavailable` means that the phone has no screen lock. */
  authenticateUser(promptMessage: string): Promise<'authenticated' | 'refused' | 'unavailable'>;
  /** Keeps the app's content out of the system's app switcher, where a view of our own cannot. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
  /** A clock that cannot be set and, unlike `performance.now()`, runs while the phone sleeps. */
  getTimeSinceBootMs(): number;
}
