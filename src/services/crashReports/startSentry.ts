import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from './CrashReporter';
import { scrubEvent } from './scrubEvent';

/** Starts capturing unhandled errors. Without a `dsn`, nothing is started or sent. */
export function startSentry(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };

  init({
    dsn,
    beforeSend: scrubEvent,
    sendDefaultPii: false,
    sendClientReports: false,
    // Breadcrumbs record request URLs and touched labels.
    maxBreadcrumbs: 0,
    // The native SDKs send these without passing through beforeSend.
    enableAutoSessionTracking: false,
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoPerformanceTracing: false,
  });
  return { reportError: (error) => void captureException(error) };
}
