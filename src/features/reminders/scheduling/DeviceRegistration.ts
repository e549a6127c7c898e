import {
  isEqualValue,
  type NotificationPlan,
  type PushRegistration,
  type PushToken,
} from '@midpath/core';
import { Mutex } from 'async-mutex';
import type { Services } from '@/services';

const STORAGE_KEY = 'pushRegistration';

/** A token that the server may hold. It outlives the session, so that a failed removal is retried. */
interface StoredToken {
  uid: string;
  pushToken: PushToken;
}

/** This phone's registration on the server. Calls take effect in the order in which they are made. */
export class DeviceRegistration {
  private readonly mutex = new Mutex();
  private confirmedRegistration: (PushRegistration & { uid: string }) | null = null;

  constructor(private readonly services: Services) {}

  /** Tells the server where `plan` ends. A phone whose plan never runs out needs no registration. */
  applyPlan(
    uid: string,
    { timeZone, horizonAt, repeatingReminderIds }: NotificationPlan,
  ): Promise<void> {
    const { backend, encryptedStorage, notificationCenter, push } = this.services;
    return this.mutex.runExclusive(async () => {
      const stored = await encryptedStorage.readValue<StoredToken>(STORAGE_KEY);
      if (horizonAt === null || (await notificationCenter.getPermission()) !== 'granted') {
        if (stored) await this.unregisterToken(stored.pushToken);
        return;
      }

      const pushToken = await push.getToken();
      if (!pushToken) return;
      const registration = {
        ...pushToken,
        timeZone,
        horizonAt,
        repeatingReminderIds,
        handlesPreparationReminders: true,
      };
      if (isEqualValue({ ...registration, uid }, this.confirmedRegistration)) return;

      if (stored && stored.pushToken.token !== pushToken.token) {
        await this.unregisterToken(stored.pushToken);
      }
      // Stored before the request, because a request can succeed although its response is lost.
      this.confirmedRegistration = null;
      await encryptedStorage.writeValue(STORAGE_KEY, { uid, pushToken } satisfies StoredToken);
      await backend.callFunction('registerPushDevice', registration);
      this.confirmedRegistration = { ...registration, uid };
    });
  }

  /** Withdraws the token from the platform and the server, unless `signedInUid` registered it. */
  releaseToken(signedInUid: string | null): Promise<void> {
    const { encryptedStorage, notificationCenter } = this.services;
    return this.mutex.runExclusive(async () => {
      const stored = await encryptedStorage.readValue<StoredToken>(STORAGE_KEY);
      if (!stored || stored.uid === signedInUid) return;
      // Either step alone stops delivery, so only the server's is retried.
      await notificationCenter.revokeToken().catch(() => undefined);
      await this.unregisterToken(stored.pushToken);
    });
  }

  private async unregisterToken(pushToken: PushToken): Promise<void> {
    this.confirmedRegistration = null;
    await this.services.backend.callFunction('unregisterPushDevice', pushToken);
    await this.services.encryptedStorage.removeValues([STORAGE_KEY]);
  }
}
