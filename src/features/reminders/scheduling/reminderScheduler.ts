import { rejectAfterTimeout, TimeoutError, type NotificationPlan } from '@midpath/core';
import { BackendError, type Services } from '@/services';
import { DeviceRegistration } from './DeviceRegistration';
import { LocalSchedule } from './LocalSchedule';

/** How long sign-out waits for the server. The removal then continues in the background. */
const TOKEN_RELEASE_TIMEOUT_MS = 2000;

interface Scheduler {
  localSchedule: LocalSchedule;
  registration: DeviceRegistration;
}

const schedulers = new WeakMap<Services, Scheduler>();

/** All callers share one scheduler, so a cancellation always follows the scheduling that is in progress. */
function getScheduler(services: Services): Scheduler {
  const scheduler = schedulers.get(services) ?? {
    localSchedule: new LocalSchedule(services),
    registration: new DeviceRegistration(services),
  };
  schedulers.set(services, scheduler);
  return scheduler;
}

/** A failed request is expected, and is retried on the next foreground or reconnection. */
function reportUnexpectedFailure(services: Services, task: Promise<void>): Promise<void> {
  return task.catch((error: unknown) => {
    const isExpected = error instanceof BackendError || error instanceof TimeoutError;
    if (!isExpected) services.crashReporter.reportError(error);
  });
}

export function applyNotificationPlan(
  services: Services,
  uid: string,
  plan: NotificationPlan,
): void {
  const { localSchedule, registration } = getScheduler(services);
  void reportUnexpectedFailure(services, localSchedule.applyPlan(plan));
  void reportUnexpectedFailure(services, registration.applyPlan(uid, plan));
}

export function invalidateLocalSchedule(services: Services): void {
  getScheduler(services).localSchedule.clearSignatures();
}

/** Withdraws a push token that any account but `signedInUid` registered. Never rejects. */
export function releasePushToken(services: Services, signedInUid: string | null): Promise<void> {
  const release = getScheduler(services).registration.releaseToken(signedInUid);
  return reportUnexpectedFailure(services, rejectAfterTimeout(release, TOKEN_RELEASE_TIMEOUT_MS));
}

/** Cancels this phone's notifications and withdraws its push token. Never rejects. */
export async function cancelAllReminders(services: Services): Promise<void> {
  await Promise.all([
    reportUnexpectedFailure(services, getScheduler(services).localSchedule.clearNotifications()),
    releasePushToken(services, null),
  ]);
}
