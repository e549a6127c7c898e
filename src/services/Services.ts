import type { Backend } from './backend/Backend';
import type { BillingServices } from './billing';
import type { CrashReporter } from './crashReports/CrashReporter';
import type { DeviceServices } from './device/DeviceServices';
import type { DeviceLock } from './deviceLock/DeviceLock';
import type { DocumentServices } from './documents';
import type { EditorServices } from './editor';
import type { MeditationServices } from './meditations';
import type { PushServices } from './push';
import type { EncryptedStorage } from './storage/EncryptedStorage';
import type { KeyValueStorage } from './storage/KeyValueStorage';

export interface StorageServices {
  /** Unencrypted. Only for preferences and public catalogues. */
  plainStorage: KeyValueStorage;
  encryptedStorage: EncryptedStorage;
}

/** Everything that touches the device or the network. An entry point builds it and passes it to `App`. */
export interface Services
  extends
    StorageServices,
    DeviceServices,
    BillingServices,
    DocumentServices,
    EditorServices,
    MeditationServices,
    PushServices {
  backend: Backend;
  crashReporter: CrashReporter;
  deviceLock: DeviceLock;
}
