import type { ComponentType } from 'react';
import type { Backend } from './backend/Backend';
import type { Billing } from './billing/Billing';
import type { CrashReporter } from './crashReports/CrashReporter';
import type { DeviceServices } from './device/DeviceServices';
import type { DeviceLock } from './deviceLock/DeviceLock';
import type { Documents } from './documents/Documents';
import type { RichTextEditorProps } from './editor/RichTextEditor';
import type { FilePicker } from './filePicker/FilePicker';
import type { MeditationServices } from './meditations';
import type { NotificationCenter, Push } from './push/Push';
import type { EncryptedStorage } from './storage/EncryptedStorage';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Everything that touches the device or the network. An entry point builds it and passes it to `App`. */
export interface Services extends DeviceServices, MeditationServices {
  backend: Backend;
  billing: Billing;
  crashReporter: CrashReporter;
  deviceLock: DeviceLock;
  documents: Documents;
  encryptedStorage: EncryptedStorage;
  filePicker: FilePicker;
  notificationCenter: NotificationCenter;
  /** Unencrypted. Only for preferences and public catalogues. */
  plainStorage: KeyValueStorage;
  push: Push;
  /** Fills its parent, and scrolls its own content. */
  RichTextEditor: ComponentType<RichTextEditorProps>;
}
