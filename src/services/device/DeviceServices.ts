import type { ComponentType } from 'react';
import type { View } from 'react-native';

export interface Clock {
  /** The phone's own time, in milliseconds since the Unix epoch. It can be wrong. */
  getNow(): number;
  /** The phone's current IANA time zone. */
  getTimeZone(): string;
}

export interface Network {
  /** Calls `listener` with the current state soon after subscribing, and after each change. */
  observeOnline(listener: (isOnline: boolean) => void): () => void;
}

/** `inactive` is iOS's state in the app switcher and under system prompts. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  observeState(listener: (state: LifecycleState) => void): () => void;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'soft'): void;
}

export interface Links {
  /** Rejects if no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Opens the system share sheet with `message`. */
  shareText(message: string): Promise<void>;
  /** Calls `listener` with each URL that opens the app, including one that launched it. */
  observeIncomingUrls(listener: (url: string) => void): () => void;
}

export interface Locale {
  /** A BCP 47 tag of the phone's language and region, such as `en-GB`. */
  getLanguageTag(): string;
  /** The ISO 3166-1 alpha-2 code of the phone's region. */
  getRegionCode(): string | null;
  /** 0 (Sunday) to 6. */
  getFirstWeekday(): number;
  getDecimalSeparator(): string;
  uses24HourClock(): boolean;
}

export interface ScreenReader {
  focusElement(element: View): void;
}

export interface TimePickerProps {
  label: string;
  /** `HH:mm` */
  time: string;
  onConfirm: (time: string) => void;
  onDismiss: () => void;
}

export interface DeviceServices {
  clock: Clock;
  network: Network;
  lifecycle: Lifecycle;
  haptics: Haptics;
  links: Links;
  locale: Locale;
  screenReader: ScreenReader;
  appVersion: string;
  /** Prevents auto-lock until the returned function is called. */
  keepScreenAwake: () => () => void;
  /** Returns a random UUID. */
  createId(): string;
  /** Opens when mounted. */
  TimePicker: ComponentType<TimePickerProps>;
}
