export interface CrashReporter {
  /** Reports an unexpected error that the app handled. It never throws. */
  reportError(error: unknown): void;
}
